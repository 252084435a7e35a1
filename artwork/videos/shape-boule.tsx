import type { ReactElement } from 'react';

import { ArcArrow, Arrow } from '../components/Arrow';
import { Bubbles, buildDomePath, Dough } from '../components/Dough';
import { type Fold, FoldedDough, foldPoint } from '../components/FoldedDough';
import { Group } from '../components/Group';
import { HandPair, Mirror, SideHand, TopHand } from '../components/Hand';
import { Basket, COUNTER_Y, SideCounter, TopCounter } from '../components/Kitchen';
import { Badge } from '../components/Text';
import { animateBasketTransfer } from '../lib/basketTransfer';
import { createBlob, getItem, lerp, lerpPoint, offsetPoint } from '../lib/geometry';
import { animateNumber, animatePose, easeBetween, getCycle, pulseBetween } from '../lib/keyframes';
import type { SceneProps, VideoArtwork } from '../lib/lessons';
import { colors } from '../theme';

const PATTED_RADIUS = 200;
const PATTED_OUTLINE = createBlob(PATTED_RADIUS, PATTED_RADIUS, 0.015);
const FOLDS: Fold[] = [90, 180, 0, -90].map((angleDeg) => ({ angleDeg, distance: 92 }));

function Ball({ radius, isSeamUp = false }: { radius: number; isSeamUp?: boolean }): ReactElement {
  return (
    <Dough outline={createBlob(radius, radius, Math.max(0, radius - 100) * 0.0006)}>
      {isSeamUp ? (
        <path d="M-76-34Q-24 22 74-14M-8-4Q-30 30-6 70" stroke={colors.crustShade} />
      ) : (
        <g>
          <Bubbles count={5} radiusX={radius * 0.55} radiusY={radius * 0.55} />
          <path d="M-72-22A76 76 0 0 1-26-70" stroke={colors.surface} strokeWidth={9} />
        </g>
      )}
    </Dough>
  );
}

function PatScene({ progress }: SceneProps): ReactElement {
  const { cycleIndex, cycleProgress } = getCycle(easeBetween(progress, 0.1, 0.9), 3);
  const radius = lerp(150, PATTED_RADIUS, (cycleIndex + easeBetween(cycleProgress, 0.2, 0.6)) / 3);
  const handY = animateNumber(progress, [
    [0, 230],
    [0.22, 10],
    [0.75, -30],
    [1, 420],
  ]);
  return (
    <g>
      <TopCounter />
      <FoldedDough outline={createBlob(radius, radius, 0.015)} folds={FOLDS} foldCount={0} />
      <Group scale={lerp(1.14, 1, pulseBetween(cycleProgress, 0, 1, 0.45))}>
        <HandPair pose={[radius * 0.2 + 70, handY, -6, 0]} spread={0.7} wristDeg={-8} />
      </Group>
    </g>
  );
}

function FoldScene({ progress }: SceneProps): ReactElement {
  const { cycleIndex, cycleProgress } = getCycle(progress, FOLDS.length);
  const fold = getItem(FOLDS, cycleIndex);
  const foldProgress = easeBetween(cycleProgress, 0.26, 0.76);
  const edge = foldPoint(offsetPoint([0, 0], fold.angleDeg, PATTED_RADIUS - 8), fold, foldProgress);
  const isLeftHand = fold.angleDeg === 180;
  const isSideFold = fold.angleDeg % 180 === 0;
  const reach = easeBetween(cycleProgress, 0, 0.28) - easeBetween(cycleProgress, 0.76, 1);
  const [x, y] = lerpPoint(
    [240, 400],
    [(isLeftHand ? -edge[0] : edge[0]) + 26, edge[1] + 18],
    reach,
  );
  const hand = (
    <TopHand
      pose={[x, y, isSideFold ? -50 : -22, pulseBetween(cycleProgress, 0.2, 0.76, 0.1)]}
      wristDeg={10}
    />
  );
  return (
    <g>
      <TopCounter />
      <FoldedDough outline={PATTED_OUTLINE} folds={FOLDS} foldCount={cycleIndex + foldProgress} />
      <Group angleDeg={fold.angleDeg} x={isSideFold ? 0 : -70} y={isSideFold ? -70 : 0}>
        <Arrow
          points={[
            [255, 0],
            [lerp(220, 165, foldProgress), 0],
          ]}
          opacity={pulseBetween(cycleProgress, 0.3, 0.9)}
        />
      </Group>
      {isLeftHand ? <Mirror>{hand}</Mirror> : hand}
      <Badge x={-240} y={-248}>{`Side ${cycleIndex + 1}`}</Badge>
    </g>
  );
}

function FlipScene({ progress }: SceneProps): ReactElement {
  const flip = easeBetween(progress, 0.3, 0.7);
  const lift = Math.sin(flip * Math.PI);
  const pose = animatePose(progress, [
    [0, [230, 400, 0, 0]],
    [0.26, [138, 26, 4, 0.3]],
    [0.5, [142, -36, 0, 0.7]],
    [0.72, [152, 26, 4, 0.3]],
    [0.95, [215, 90, 4, 0]],
  ]);
  return (
    <g>
      <TopCounter flourOpacity={1 - flip} />
      <g transform={`translate(0 ${-60 * lift}) scale(${1 + 0.1 * lift} ${1 - 0.45 * lift})`}>
        <Group opacity={1 - easeBetween(flip, 0.5, 0.6)}>
          <FoldedDough outline={PATTED_OUTLINE} folds={FOLDS} foldCount={FOLDS.length} />
        </Group>
        <Group opacity={easeBetween(flip, 0.4, 0.5)}>
          <Ball radius={118} />
        </Group>
      </g>
      <HandPair pose={pose} cup={0.7} wristDeg={-12} />
      <Badge x={0} y={-190} opacity={easeBetween(progress, 0.66, 0.74)}>
        Smooth side up
      </Badge>
    </g>
  );
}

function DragScene({ progress }: SceneProps): ReactElement {
  const drag = easeBetween(progress, 0.25, 0.8);
  const [halfWidth, height] = [lerp(140, 108, drag), lerp(112, 168, drag)];
  const x = lerp(-110, 90, drag);
  const handLift = 1 - easeBetween(progress, 0.03, 0.24);
  return (
    <g>
      <SideCounter />
      <Group x={x} y={COUNTER_Y}>
        <Dough outline={buildDomePath(halfWidth, height, drag)}>
          <Group y={-height * 0.45}>
            <Bubbles count={6} radiusX={halfWidth * 0.7} radiusY={height * 0.3} />
          </Group>
          <path
            d="M80-70Q76-30 44-14M58-60Q54-36 34-28"
            stroke={colors.crustShade}
            strokeOpacity={drag}
          />
        </Dough>
        <SideHand
          pose={[-halfWidth + 50, -58 - handLift * 130, 42, lerp(0.6, 0.2, handLift)]}
          thumbTuck={0.4}
          wristDeg={-14}
        />
        <Group y={-80}>
          <ArcArrow
            radiusX={150}
            radiusY={125}
            startDeg={-42}
            endDeg={20}
            color={colors.accent}
            opacity={easeBetween(progress, 0.55, 0.65)}
          />
        </Group>
      </Group>
      <Arrow
        points={[
          [-250, -150],
          [lerp(-210, -50, drag), -150],
        ]}
        opacity={easeBetween(progress, 0.22, 0.3)}
      />
      <Badge x={-150} y={-215} opacity={easeBetween(progress, 0.22, 0.3)}>
        Toward you
      </Badge>
    </g>
  );
}

function TurnScene({ progress }: SceneProps): ReactElement {
  const { cycleIndex, cycleProgress } = getCycle(progress, 3);
  const turn = easeBetween(cycleProgress, 0.05, 0.42);
  const drag = easeBetween(cycleProgress, 0.52, 0.95);
  const radius = lerp(118, 100, (cycleIndex + drag) / 3);
  const wrap = turn - easeBetween(cycleProgress, 0.9, 1);
  return (
    <g>
      <TopCounter flourOpacity={0} />
      <Group y={lerp(50, -70, turn - drag)}>
        <Group angleDeg={(cycleIndex + turn) * 90}>
          <Ball radius={radius} />
        </Group>
        <ArcArrow
          radiusX={180}
          startDeg={-130}
          endDeg={lerp(-110, -55, turn)}
          opacity={pulseBetween(cycleProgress, 0.02, 0.5)}
        />
        <Arrow
          points={[
            [0, 150],
            [0, 200],
          ]}
          opacity={pulseBetween(cycleProgress, 0.48, 1)}
        />
        <Group angleDeg={16 * Math.sin(turn * Math.PI)}>
          <HandPair
            pose={[radius + lerp(22, -2, wrap), lerp(0, -56, wrap), lerp(0, -24, wrap), 0]}
            cup={1}
            spread={0}
            wristDeg={lerp(-8, 14, wrap)}
          />
        </Group>
      </Group>
    </g>
  );
}

function BasketScene({ progress }: SceneProps): ReactElement {
  const { carry, lift, release, badgeOpacity } = animateBasketTransfer(progress);
  return (
    <g>
      <TopCounter flourOpacity={0} />
      <Group y={-110}>
        <Basket radiusX={150} radiusY={150} />
      </Group>
      <Group y={lerp(165, -110, carry)} scale={1 + 0.18 * lift}>
        <g transform={`scale(1 ${1 - 0.35 * lift ** 4})`}>
          <Ball radius={100} isSeamUp={carry > 0.5} />
        </g>
        <HandPair
          pose={[lerp(128, 290, release), lerp(10, 520, release ** 2), 0, 0.5 * lift]}
          cup={1 - release}
          spread={0}
          wristDeg={-8}
        />
      </Group>
      <Badge x={0} y={95} opacity={badgeOpacity}>
        Seam side up
      </Badge>
    </g>
  );
}

export const shapeBoule: VideoArtwork = {
  steps: [
    { durationSec: 5, viewLabel: 'From above', Scene: PatScene },
    { durationSec: 10, viewLabel: 'From above', Scene: FoldScene },
    { durationSec: 5, viewLabel: 'From above', Scene: FlipScene },
    { durationSec: 6, viewLabel: 'From the side', Scene: DragScene },
    { durationSec: 8, viewLabel: 'From above', Scene: TurnScene },
    { durationSec: 6, viewLabel: 'From above', Scene: BasketScene },
  ],
  thumbnail: (
    <g transform="translate(0 -40) scale(0.95)">
      <Ball radius={104} />
      <HandPair pose={[130, -10, -6, 0]} cup={1} spread={0} hasSleeve={false} />
    </g>
  ),
};
