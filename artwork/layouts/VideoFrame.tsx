import type { ReactElement } from 'react';

import { Canvas } from '../components/Canvas';
import { Group } from '../components/Group';
import { Paragraph, Text, wrapText } from '../components/Text';
import { clamp, createRange, getItem } from '../lib/geometry';
import { easeBetween } from '../lib/keyframes';
import { formatCaption, type Lesson, type VideoStep } from '../lib/lessons';
import { colors } from '../theme';

export const VIDEO_SIZE = { width: 720, height: 900 };

const MARGIN = 30;
const CONTENT_WIDTH = VIDEO_SIZE.width - 2 * MARGIN;
const CAPTION_SIZE = 32;
const MAX_CAPTION_LINES = 2;
const CROSSFADE_SEC = 0.3;
// Scenes draw around the centre of this 660 × 600 stage. Captions are above it, clear of the
// player's bottom controls.
const STAGE_CENTER = { x: 360, y: 570 };
const STAGE_PATH =
  'M66 270H654a36 36 0 0 1 36 36V834a36 36 0 0 1-36 36H66a36 36 0 0 1-36-36V306a36 36 0 0 1 36-36Z';

function findStep(steps: VideoStep[], timeSec: number): { stepIndex: number; elapsedSec: number } {
  let elapsedSec = timeSec;
  for (const [stepIndex, { durationSec }] of steps.entries()) {
    if (elapsedSec < durationSec) return { stepIndex, elapsedSec };
    elapsedSec -= durationSec;
  }
  throw new RangeError(`timeSec must be less than the total duration, received ${timeSec}`);
}

function StepProgress({
  stepCount,
  position,
}: {
  stepCount: number;
  position: number;
}): ReactElement {
  const gap = 10;
  const width = (CONTENT_WIDTH + gap) / stepCount - gap;
  return (
    <g stroke="none">
      {createRange(stepCount).map((index) => {
        const fraction = clamp(position - index, 0, 1);
        return (
          <Group key={index} x={MARGIN + index * (width + gap)} y={72}>
            <rect width={width} height={10} rx={5} fill={colors.divider} />
            {fraction > 0 && (
              <rect
                width={width * fraction}
                height={10}
                rx={5}
                fill={fraction < 1 ? colors.primary : colors.timerStrong}
              />
            )}
          </Group>
        );
      })}
    </g>
  );
}

function Stage({
  step: { Scene },
  progress,
  opacity,
}: {
  step: VideoStep;
  progress: number;
  opacity?: number;
}): ReactElement {
  return (
    <Group {...STAGE_CENTER} opacity={opacity}>
      <rect x={-330} y={-300} width={660} height={600} fill={colors.timerMuted} stroke="none" />
      <Scene progress={progress} />
    </Group>
  );
}

interface VideoFrameProps {
  lesson: Lesson;
  steps: VideoStep[];
  timeSec: number;
}

export function VideoFrame({ lesson, steps, timeSec }: VideoFrameProps): ReactElement {
  const { stepIndex, elapsedSec } = findStep(steps, timeSec);
  const step = getItem(steps, stepIndex);
  const section = getItem(lesson.sections, stepIndex);
  const progress = elapsedSec / step.durationSec;
  const fadeIn = stepIndex === 0 ? 1 : easeBetween(elapsedSec, 0, CROSSFADE_SEC);
  const lines = wrapText(formatCaption(section.text), CAPTION_SIZE, CONTENT_WIDTH);
  if (lines.length > MAX_CAPTION_LINES) {
    throw new RangeError(
      `${lesson.id}: sections[${stepIndex}].text must fit ${MAX_CAPTION_LINES} lines, received ${lines.length}`,
    );
  }
  const labelProps = { y: 52, size: 22, letterSpacing: 1.5, color: colors.textSecondary };
  return (
    <Canvas {...VIDEO_SIZE}>
      <Stage step={step} progress={progress} />
      {fadeIn < 1 && (
        <Stage step={getItem(steps, stepIndex - 1)} progress={1} opacity={1 - fadeIn} />
      )}
      <path
        d={`M0 0H${VIDEO_SIZE.width}V${VIDEO_SIZE.height}H0Z${STAGE_PATH}`}
        fillRule="evenodd"
        fill={colors.background}
        stroke="none"
      />
      <path d={STAGE_PATH} />
      <Text x={MARGIN} font="label" {...labelProps}>
        {`${lesson.title} · ${stepIndex + 1} of ${steps.length}`.toUpperCase()}
      </Text>
      {step.viewLabel && (
        <Text x={MARGIN + CONTENT_WIDTH} font="label" anchor="end" {...labelProps}>
          {step.viewLabel.toUpperCase()}
        </Text>
      )}
      <StepProgress stepCount={steps.length} position={stepIndex + progress} />
      <Text x={MARGIN} y={148} size={50} font="title">
        {section.title}
      </Text>
      <Paragraph x={MARGIN} y={198} lines={lines} size={CAPTION_SIZE} lineHeight={42} />
    </Canvas>
  );
}
