import type { ReactElement, ReactNode } from 'react';

import { ArcArrow, Arrow } from '../components/Arrow';
import { Clip, Group } from '../components/Group';
import { Mirror, SideHand, TopHand } from '../components/Hand';
import { Jar, JAR_HEIGHT, JarBand, JarLid, Starter } from '../components/Jar';
import { Clock, COUNTER_Y, SideCounter } from '../components/Kitchen';
import { Stream } from '../components/Stream';
import { Badge, Text } from '../components/Text';
import { lerp } from '../lib/geometry';
import { animateNumber, easeBetween, pulseBetween } from '../lib/keyframes';
import type { SceneProps, VideoArtwork } from '../lib/lessons';
import { colors } from '../theme';

const SCENE_ZOOM = 0.86;
const PLATFORM_Y = COUNTER_Y - 76 * SCENE_ZOOM;
const RETAINED_LEVEL = 26;
const WATER_LEVEL = 64;
const FED_LEVEL = 84;

/** The counter and a kitchen scale. `children` are positioned relative to its platform. */
function Scale({ grams, children }: { grams?: number; children: ReactNode }): ReactElement {
  return (
    <g>
      <SideCounter />
      <Group y={PLATFORM_Y} scale={SCENE_ZOOM}>
        <rect x={-125} y={10} width={250} height={66} rx={18} fill={colors.accent} />
        <rect x={-135} width={270} height={13} rx={6} fill={colors.steelLight} />
        <rect
          x={-62}
          y={22}
          width={124}
          height={44}
          rx={10}
          fill={colors.surface}
          strokeWidth={4}
        />
        <circle cx={-93} cy={44} r={11} fill={colors.surface} strokeWidth={4} />
        <circle cx={93} cy={44} r={11} fill={colors.primary} strokeWidth={4} />
        {grams !== undefined && (
          <Text y={55} size={34} font="number" anchor="middle">{`${Math.round(grams)} g`}</Text>
        )}
        {children}
      </Group>
    </g>
  );
}

function DiscardScene({ progress }: SceneProps): ReactElement {
  const tilt = pulseBetween(progress, 0.08, 0.86, 0.24);
  const flow = easeBetween(progress, 0.27, 0.68);
  const angleDeg = -92 * tilt;
  const surfaceY = animateNumber(progress, [
    [0.08, 5],
    [0.2, 12],
    [0.32, 34],
    [0.62, 62],
    [0.74, 88],
    [0.86, JAR_HEIGHT / 2 - RETAINED_LEVEL],
  ]);
  return (
    <Scale grams={progress > 0.86 ? 25 : undefined}>
      <Stream x={-229} startY={-166} endY={20} flow={flow} color={colors.starter} />
      <ellipse cx={-229} cy={6} rx={56} ry={1 + 24 * flow} fill={colors.starter} />
      <path
        d="M-305 4H-153C-153 50-180 76-205 76H-253C-278 76-305 50-305 4Z"
        fill={colors.primary}
      />
      <Group x={-94 * tilt} y={-JAR_HEIGHT / 2 - 96 * Math.sqrt(tilt)} angleDeg={angleDeg}>
        <Group y={JAR_HEIGHT / 2}>
          <Jar>
            <Group y={-JAR_HEIGHT / 2} angleDeg={-angleDeg}>
              <rect x={-200} y={surfaceY} width={400} height={300} fill={colors.starter} />
            </Group>
          </Jar>
        </Group>
        <TopHand
          pose={[56 + 420 * easeBetween(progress, 0.86, 1), 30, -90 + 44 * tilt, 0.2]}
          spread={0}
          wristDeg={-10 + 36 * tilt}
        />
      </Group>
    </Scale>
  );
}

const CUP_PATH = 'M0 0H128V108Q128 128 108 128H38Q18 128 18 108V26Z';

/** A hand pouring from a cup whose spout is above the jar's mouth. */
function PouringCup({ progress, color }: SceneProps & { color: string }): ReactElement {
  const angleDeg = animateNumber(progress, [
    [0.02, 0],
    [0.26, -42],
    [0.74, -62],
    [0.98, 0],
  ]);
  const offset = 1 - pulseBetween(progress, -0.05, 1.05, 0.3);
  const surfaceY = animateNumber(progress, [
    [0.08, 42],
    [0.26, -8],
    [0.7, -4],
    [0.8, 40],
    [0.92, 110],
  ]);
  return (
    <Group x={-6 + 190 * offset} y={-312 - 76 * Math.sqrt(offset)} angleDeg={angleDeg}>
      <path d="M126 26h22q20 0 20 22v20q0 22-20 22h-22" strokeWidth={20} />
      <path
        d="M126 26h22q20 0 20 22v20q0 22-20 22h-22"
        strokeWidth={10}
        stroke={colors.steelLight}
      />
      <path d={CUP_PATH} fill={colors.steelLight} stroke="none" />
      <Clip path={CUP_PATH}>
        <rect
          x={-50}
          y={surfaceY}
          width={300}
          height={200}
          transform={`rotate(${-angleDeg})`}
          fill={color}
          strokeWidth={4}
        />
      </Clip>
      <path d={CUP_PATH} />
      <SideHand pose={[166, 62, angleDeg * 0.8, 1]} wristDeg={-angleDeg * 0.1} />
    </Group>
  );
}

function WaterScene({ progress }: SceneProps): ReactElement {
  const flow = easeBetween(progress, 0.2, 0.84);
  const amount = easeBetween(progress, 0.3, 0.8);
  const level = lerp(RETAINED_LEVEL, WATER_LEVEL, amount);
  return (
    <Scale grams={50 * amount}>
      <Jar>
        <Starter level={level} fill={colors.water} />
        <Starter level={RETAINED_LEVEL} />
      </Jar>
      <Stream x={-4} startY={-316} endY={-level + 4} flow={flow} color={colors.water} />
      <PouringCup progress={progress} color={colors.water} />
    </Scale>
  );
}

function Layers({ flourAmount }: { flourAmount: number }): ReactElement {
  return (
    <g>
      <path
        d="M-130 30C-60 20-30-42 0-42S60 20 130 30V90H-130Z"
        transform={`translate(0 ${-18 - 78 * flourAmount})`}
        fill={colors.cheese}
      />
      <Starter level={WATER_LEVEL} fill={colors.water} />
      <Starter level={RETAINED_LEVEL} />
    </g>
  );
}

function FlourScene({ progress }: SceneProps): ReactElement {
  const amount = easeBetween(progress, 0.3, 0.8);
  return (
    <Scale grams={50 * amount}>
      <Jar>
        <Layers flourAmount={amount} />
      </Jar>
      <Stream
        x={-4}
        startY={-316}
        endY={-58 - 78 * amount}
        flow={easeBetween(progress, 0.2, 0.84)}
        color={colors.cheese}
      />
      <PouringCup progress={progress} color={colors.cheese} />
    </Scale>
  );
}

function StirScene({ progress }: SceneProps): ReactElement {
  const swing = Math.sin(easeBetween(progress, 0, 1) * 10 * Math.PI);
  const blend = easeBetween(progress, 0.15, 0.7);
  return (
    <Scale>
      <Jar>
        <Layers flourAmount={1 - blend} />
        <Group opacity={blend}>
          <Starter level={FED_LEVEL} dome={swing * 6} />
        </Group>
      </Jar>
      <Group x={-12 * swing} y={-290} angleDeg={8 * swing}>
        <rect x={-8} y={-56} width={16} height={270} rx={8} fill={colors.wood} />
        <rect x={-23} y={186} width={46} height={84} rx={16} fill={colors.primary} />
        <SideHand pose={[-6, -10, 4, 1]} wristDeg={6 * swing} />
      </Group>
      <Group y={-180}>
        <ArcArrow
          radiusX={140}
          radiusY={36}
          startDeg={205}
          endDeg={25}
          opacity={pulseBetween(progress, 0.1, 0.9)}
        />
      </Group>
    </Scale>
  );
}

function MarkScene({ progress }: SceneProps): ReactElement {
  const bandLevel = lerp(180, FED_LEVEL, easeBetween(progress, 0.1, 0.36));
  const lidOffset = 1 - easeBetween(progress, 0.4, 0.74);
  return (
    <Scale>
      <Jar>
        <Starter level={FED_LEVEL} />
      </Jar>
      <JarBand level={bandLevel} />
      <Mirror>
        <SideHand pose={[96 + 380 * easeBetween(progress, 0.4, 0.6), -bandLevel, 6, 1]} />
      </Mirror>
      <Group x={500 * lidOffset ** 2} y={-100 * lidOffset}>
        <JarLid />
        <SideHand
          pose={[
            56 + 420 * easeBetween(progress, 0.8, 1),
            -272 - 60 * easeBetween(progress, 0.76, 0.9),
            14,
            0.75,
          ]}
        />
      </Group>
    </Scale>
  );
}

function RisingJar({ rise }: { rise: number }): ReactElement {
  return (
    <g>
      <Jar>
        <Starter level={FED_LEVEL * (1 + 1.1 * rise)} dome={20 * rise} activity={rise} />
      </Jar>
      <JarBand level={FED_LEVEL} />
      <JarLid />
    </g>
  );
}

function PeakScene({ progress }: SceneProps): ReactElement {
  const rise = easeBetween(progress, 0.08, 0.72);
  return (
    <g>
      <SideCounter />
      <Group y={COUNTER_Y} scale={1.4}>
        <RisingJar rise={rise} />
      </Group>
      <Group x={-228} y={-140}>
        <Clock elapsed={rise / 2} label={`${Math.round(rise * 6)} h`} />
      </Group>
      <Arrow
        points={[
          [225, 82],
          [225, lerp(60, -25, rise)],
        ]}
        opacity={easeBetween(progress, 0.2, 0.3)}
      />
      <Badge x={228} y={-95} fill={colors.accent} opacity={easeBetween(progress, 0.66, 0.74)}>
        Doubled
      </Badge>
    </g>
  );
}

export const feedStarter: VideoArtwork = {
  steps: [
    { durationSec: 7, Scene: DiscardScene },
    { durationSec: 5, Scene: WaterScene },
    { durationSec: 5.5, Scene: FlourScene },
    { durationSec: 5, Scene: StirScene },
    { durationSec: 5.5, Scene: MarkScene },
    { durationSec: 7, Scene: PeakScene },
  ],
  thumbnail: (
    <Group y={146} scale={1.04}>
      <RisingJar rise={1} />
    </Group>
  ),
};
