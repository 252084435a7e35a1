import type { ReactElement } from 'react';

import { ArcArrow, Arrow } from '../components/Arrow';
import { Bubbles, Dough } from '../components/Dough';
import { type Fold, FoldedDough, foldPoint } from '../components/FoldedDough';
import { Group } from '../components/Group';
import { HandPair, Mirror, SideHand, TopHand } from '../components/Hand';
import { Basket, COUNTER_Y, SideCounter, TopCounter } from '../components/Kitchen';
import { calculateRoll, RolledDough } from '../components/RolledDough';
import { Badge } from '../components/Text';
import { animateBasketTransfer } from '../lib/basketTransfer';
import { createBlob, createRange, getItem, lerp, lerpPoint, offsetPoint } from '../lib/geometry';
import { animateNumber, animatePose, easeBetween, getCycle, pulseBetween } from '../lib/keyframes';
import type { SceneProps, VideoArtwork } from '../lib/lessons';
import { colors } from '../theme';

const HALF_WIDTH = 215;
const RECTANGLE_OUTLINE = createBlob(HALF_WIDTH, 190, 0.008, 4.5);
const FOLDS: Fold[] = [180, 0].map((angleDeg) => ({ angleDeg, distance: 92 }));

/** `seamY` outside the loaf's outline hides the seam underneath. */
function Loaf({ taper, seamY }: { taper: number; seamY: number }): ReactElement {
  return (
    <Dough
      outline={createBlob(lerp(150, 176, taper), lerp(80, 84, taper), 0, lerp(4.5, 2.4, taper))}
    >
      <Bubbles count={7} radiusX={125} radiusY={50} />
      <path d="M-96-44Q-60-60-16-60" stroke={colors.surface} strokeWidth={9} />
      <path d={`M-180 ${seamY}q45 8 90 4t90 2 90-2 90-4`} stroke={colors.crustShade} />
    </Dough>
  );
}

function RectangleScene({ progress }: SceneProps): ReactElement {
  const pull = easeBetween(progress, 0.3, 0.7);
  const pose = animatePose(progress, [
    [0, [190, 250, -8, 0]],
    [0.26, [140, -10, -20, 0.2]],
    [0.32, [140, -10, -20, 0.8]],
    [0.7, [205, -30, -20, 0.8]],
    [0.78, [215, -20, -20, 0]],
    [1, [260, 400, -8, 0]],
  ]);
  const outline = createBlob(
    lerp(150, HALF_WIDTH, pull),
    lerp(155, 190, pull),
    lerp(0.025, 0.008, pull),
    lerp(2, 4.5, pull),
  );
  const arrow = (
    <Arrow
      points={[
        [lerp(170, 225, pull), -150],
        [lerp(210, 272, pull), -175],
      ]}
      opacity={pulseBetween(progress, 0.26, 0.82)}
    />
  );
  return (
    <g>
      <TopCounter />
      <FoldedDough outline={outline} folds={FOLDS} foldCount={0} />
      {arrow}
      <Mirror>{arrow}</Mirror>
      <HandPair pose={pose} wristDeg={8} />
    </g>
  );
}

function FoldScene({ progress }: SceneProps): ReactElement {
  const { cycleIndex, cycleProgress } = getCycle(progress, FOLDS.length);
  const foldProgress = easeBetween(cycleProgress, 0.24, 0.76);
  const [edgeX] = foldPoint([HALF_WIDTH, 0], getItem(FOLDS, 1), foldProgress);
  const reach = easeBetween(cycleProgress, 0, 0.26) - easeBetween(cycleProgress, 0.76, 1);
  const [x, y] = lerpPoint([260, 410], [edgeX + 22, 30], reach);
  const gesture = (
    <g>
      <ArcArrow
        radiusX={190}
        radiusY={245}
        startDeg={-50}
        endDeg={lerp(-62, -98, foldProgress)}
        opacity={pulseBetween(cycleProgress, 0.36, 0.92)}
      />
      <TopHand pose={[x, y, -58, pulseBetween(cycleProgress, 0.18, 0.78, 0.1)]} wristDeg={18} />
    </g>
  );
  return (
    <g>
      <TopCounter />
      <FoldedDough
        outline={RECTANGLE_OUTLINE}
        folds={FOLDS}
        foldCount={cycleIndex + foldProgress}
      />
      {cycleIndex === 0 ? <Mirror>{gesture}</Mirror> : gesture}
    </g>
  );
}

function RollingHand({
  roll,
  lift,
  hasSleeve,
}: {
  roll: number;
  lift: number;
  hasSleeve?: boolean;
}): ReactElement {
  const { center, radius } = calculateRoll(roll);
  // The fingers advance over the roll and reset three times.
  const stroke = Math.sin(roll * 6 * Math.PI);
  const [x, y] = offsetPoint(center, -138 + 12 * stroke, radius * 0.8);
  return (
    <SideHand
      pose={[
        x + 14,
        y - 22 + 30 * Math.sqrt(roll) - 140 * lift,
        lerp(40, 26, roll),
        0.62 + 0.12 * stroke - 0.4 * lift,
      ]}
      thumbTuck={roll * 0.7}
      wristDeg={-4}
      hasSleeve={hasSleeve}
    />
  );
}

function RollScene({ progress }: SceneProps): ReactElement {
  const roll = animateNumber(progress, [
    [0.14, 0],
    [0.36, 0.4],
    [0.4, 0.4],
    [0.58, 0.72],
    [0.62, 0.72],
    [0.84, 1],
  ]);
  const { center, radius } = calculateRoll(roll);
  return (
    <g>
      <SideCounter />
      <Group y={COUNTER_Y} scale={1.12}>
        <RolledDough roll={roll} />
        <Group x={center[0]} y={center[1]}>
          <ArcArrow
            radiusX={radius + 100}
            startDeg={-172}
            endDeg={-128}
            opacity={pulseBetween(progress, 0.32, 0.86, 0.05)}
          />
        </Group>
        <RollingHand roll={roll} lift={1 - pulseBetween(progress, 0, 0.98, 0.13)} />
      </Group>
    </g>
  );
}

function SealScene({ progress }: SceneProps): ReactElement {
  const { cycleIndex, cycleProgress } = getCycle(Math.min(1, progress / 0.66), 3);
  const pressCount = cycleIndex + easeBetween(cycleProgress, 0.4, 0.6);
  const roll = easeBetween(progress, 0.72, 0.92);
  const seamY = lerp(26, 100, roll);
  const x = animateNumber(progress, [
    [0.16, -88],
    [0.27, 6],
    [0.38, 6],
    [0.49, 100],
    [0.62, 100],
    [0.72, 20],
  ]);
  const y = animateNumber(progress, [
    [0.62, 108],
    [0.72, 30],
    [0.92, 110],
    [1, 190],
  ]);
  const press = pulseBetween(cycleProgress, 0.2, 0.85, 0.3);
  return (
    <g>
      <TopCounter />
      <Group y={-50}>
        <Loaf taper={0} seamY={seamY} />
        {createRange(Math.floor(pressCount) * 4).map((index) => (
          <path
            key={index}
            d={`M${-128 + index * 23} ${seamY - 5}v18`}
            stroke={colors.doughLine}
            opacity={1 - easeBetween(roll, 0, 0.4)}
          />
        ))}
        <Arrow
          points={[
            [-215, -40],
            [-215, 50],
          ]}
          opacity={pulseBetween(progress, 0.68, 1)}
        />
        <Group x={x} y={y} scale={lerp(1.1, 1, press)}>
          <TopHand pose={[0, -14 * press, -6, 0.3 * press]} spread={0} wristDeg={-8} />
        </Group>
      </Group>
    </g>
  );
}

function EndsScene({ progress }: SceneProps): ReactElement {
  const rock = Math.sin(easeBetween(progress, 0.52, 1) * 4 * Math.PI);
  const pose = animatePose(progress, [
    [0, [240, 150, -30, 0]],
    [0.16, [196, 20, -56, 0.1]],
    [0.28, [178, 12, -56, 1]],
    [0.4, [190, 12, -56, 1]],
    [0.54, [112, 30, -10, 0]],
  ]);
  return (
    <g>
      <TopCounter />
      <Group y={-50 + 16 * rock}>
        <Loaf
          taper={animateNumber(progress, [
            [0.18, 0],
            [0.36, 0.8],
            [0.55, 0.8],
            [0.9, 1],
          ])}
          seamY={100}
        />
      </Group>
      <Group x={-250} y={-50} opacity={easeBetween(progress, 0.52, 0.6)}>
        <Arrow
          points={[
            [0, -16],
            [0, -60],
          ]}
        />
        <Arrow
          points={[
            [0, 16],
            [0, 60],
          ]}
        />
      </Group>
      <Group y={-50 + 30 * rock}>
        <HandPair pose={pose} spread={0} wristDeg={-pose[2] * 0.4 - 8} />
      </Group>
    </g>
  );
}

function BasketScene({ progress }: SceneProps): ReactElement {
  const { carry, lift, release, badgeOpacity } = animateBasketTransfer(progress);
  return (
    <g>
      <TopCounter flourOpacity={0} />
      <Group y={-120}>
        <Basket radiusX={228} radiusY={134} exponent={2.5} />
      </Group>
      <Group y={lerp(140, -120, carry)} scale={1 + 0.15 * lift}>
        <Loaf taper={1} seamY={lerp(100, -4, easeBetween(carry, 0.3, 0.9))} />
        <HandPair
          pose={[lerp(190, 310, release), lerp(26, 530, release ** 2), -12, 0.5 * lift]}
          cup={1 - release}
          spread={0}
        />
      </Group>
      <Badge x={0} y={70} opacity={badgeOpacity}>
        Seam side up
      </Badge>
    </g>
  );
}

export const shapeBatard: VideoArtwork = {
  steps: [
    { durationSec: 5, viewLabel: 'From above', Scene: RectangleScene },
    { durationSec: 7, viewLabel: 'From above', Scene: FoldScene },
    { durationSec: 8, viewLabel: 'From the side', Scene: RollScene },
    { durationSec: 5.5, viewLabel: 'From above', Scene: SealScene },
    { durationSec: 5.5, viewLabel: 'From above', Scene: EndsScene },
    { durationSec: 6, viewLabel: 'From above', Scene: BasketScene },
  ],
  thumbnail: (
    <g transform="translate(-70 138) scale(0.9)">
      <RolledDough roll={0.82} />
      <RollingHand roll={0.82} lift={0.08} hasSleeve={false} />
    </g>
  ),
};
