import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { getProgress, type Timer } from '@/lib/timer';
import { getReminderEvents } from '@/lib/timerEvents';
import { useClockValue } from '@/state/clock';
import { lightColors } from '@/theme/theme';

const CENTER = 110;
const RING_RADIUS = 94;
const RING_WIDTH = 12;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
/** More markers than this would overlap. */
const MAX_MARKER_COUNT = 24;

/** A progress ring with a marker at each repeating reminder. It stays light in both themes. */
export function TimerRing({ timer, size }: { timer: Timer; size: number }): ReactNode {
  const progressDegrees = useClockValue((now) => Math.floor(getProgress(timer, now) * 360));
  const reminders = getReminderEvents(timer);
  const ring = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${2 * CENTER} ${2 * CENTER}`}>
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={CENTER - 1}
        fill={lightColors.surface}
        stroke={lightColors.outline}
        strokeWidth={2}
      />
      <Circle {...ring} stroke={lightColors.surfaceMuted} />
      <Circle
        {...ring}
        stroke={progressDegrees === 360 ? lightColors.primaryStrong : lightColors.timerStrong}
        strokeLinecap="round"
        strokeDasharray={[(CIRCUMFERENCE * progressDegrees) / 360, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
      {reminders.length <= MAX_MARKER_COUNT &&
        reminders.map(({ ordinal, offsetSec, isCompleted }) => {
          const angle = (2 * Math.PI * offsetSec) / timer.durationSec;
          return (
            <Circle
              key={ordinal}
              cx={CENTER + RING_RADIUS * Math.sin(angle)}
              cy={CENTER - RING_RADIUS * Math.cos(angle)}
              r={7}
              fill={isCompleted ? lightColors.accent : lightColors.surface}
              stroke={lightColors.outline}
              strokeWidth={2}
            />
          );
        })}
    </Svg>
  );
}
