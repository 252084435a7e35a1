import type { ReactElement } from 'react';

import { ArcArrow, Arrow, DimensionLine } from '../components/Arrow';
import { Bubbles, Specks } from '../components/Dough';
import { Group } from '../components/Group';
import { HandPair, Mirror, TopHand } from '../components/Hand';
import { TopCounter } from '../components/Kitchen';
import { Toppings } from '../components/Pizza';
import { DrapedDough, PizzaBase } from '../components/PizzaBase';
import { Badge } from '../components/Text';
import { buildCurvePath, createRange, getItem, lerp, offsetPoint } from '../lib/geometry';
import { animatePose, easeBetween, getCycle, pulseBetween } from '../lib/keyframes';
import type { SceneProps, VideoArtwork } from '../lib/lessons';
import { colors } from '../theme';

const FINAL_RADIUS = 228;

function FlourScene({ progress }: SceneProps): ReactElement {
  const flip = easeBetween(progress, 0.3, 0.66);
  const lift = Math.sin(flip * Math.PI);
  const pose = animatePose(progress, [
    [0, [230, 220, -20, 0]],
    [0.26, [128, 20, -50, 0.7]],
    [0.5, [40, -10, -40, 1]],
    [0.68, [10, 30, -24, 0]],
    [0.78, [10, 30, -24, 0]],
    [1, [200, 300, -20, 0]],
  ]);
  return (
    <g>
      <TopCounter />
      <circle r={205} fill={colors.accent} />
      <circle r={182} fill={colors.surface} />
      <Specks count={170} radiusX={172} radiusY={172} color={colors.divider} />
      <g transform={`scale(${1 - 0.55 * lift} ${1 + 0.1 * lift})`}>
        <PizzaBase radius={115} rimOpacity={0} />
        <Bubbles count={7} radiusX={80} radiusY={80} />
        {flip > 0.5 && <Specks count={90} radiusX={102} radiusY={102} />}
      </g>
      <ArcArrow
        radiusX={245}
        startDeg={-55}
        endDeg={lerp(-70, -125, flip)}
        opacity={pulseBetween(progress, 0.24, 0.76)}
      />
      <TopHand pose={pose} wristDeg={8} />
    </g>
  );
}

function PressScene({ progress }: SceneProps): ReactElement {
  const { cycleIndex, cycleProgress } = getCycle(progress, 3);
  const push = easeBetween(cycleProgress, 0.05, 0.7);
  const reset = easeBetween(cycleProgress, 0.72, 1);
  const radius = lerp(125, 172, (cycleIndex + push) / 3);
  const tap = Math.sin(push * 3 * Math.PI) ** 2 + Math.sin(reset * Math.PI);
  return (
    <g>
      <TopCounter />
      <PizzaBase
        radius={radius}
        angleDeg={(cycleIndex + reset) * 120}
        rimOpacity={easeBetween(progress, 0.04, 0.25)}
      />
      {[-32, 0, 32].map((angleDeg) => (
        <Group key={angleDeg} angleDeg={angleDeg}>
          <Arrow
            points={[
              [0, -radius - 26],
              [0, -radius - 46 - 20 * push],
            ]}
            opacity={pulseBetween(cycleProgress, 0.05, 0.8)}
          />
        </Group>
      ))}
      <Group y={lerp(84, 128 - radius, push - reset)} scale={1 + 0.05 * tap}>
        <HandPair pose={[74, 0, -20, 0.1]} spread={0} wristDeg={4} />
      </Group>
    </g>
  );
}

function StretchScene({ progress }: SceneProps): ReactElement {
  const { cycleIndex, cycleProgress } = getCycle(progress, 3);
  const pull = easeBetween(cycleProgress, 0.08, 0.5);
  const turn = easeBetween(cycleProgress, 0.56, 0.96);
  const radius = lerp(172, 202, (cycleIndex + pull) / 3);
  const arrow = (
    <Arrow
      points={[
        [radius + 34, -30],
        [radius + 54 + 24 * pull, -30],
      ]}
      opacity={pulseBetween(cycleProgress, 0.04, 0.58)}
    />
  );
  return (
    <g>
      <TopCounter />
      <g transform={`scale(${1 + 0.08 * (pull - turn)} 1)`}>
        <PizzaBase radius={radius} angleDeg={(cycleIndex + turn) * 60} />
      </g>
      {arrow}
      <Mirror>{arrow}</Mirror>
      <ArcArrow
        radiusX={radius + 40}
        startDeg={-120}
        endDeg={lerp(-105, -62, turn)}
        opacity={pulseBetween(cycleProgress, 0.54, 1)}
      />
      <Group angleDeg={14 * Math.sin(turn * Math.PI)}>
        <HandPair
          pose={[lerp(88, 124, pull - turn), -4, lerp(-6, 6, pull - turn), 0]}
          spread={0.1}
          wristDeg={-10}
        />
      </Group>
    </g>
  );
}

function KnucklesScene({ progress }: SceneProps): ReactElement {
  const { cycleIndex, cycleProgress } = getCycle(progress, 3);
  const pull = easeBetween(cycleProgress, 0.05, 0.5);
  const turn = easeBetween(cycleProgress, 0.52, 0.98);
  const arrow = (
    <Arrow
      points={[
        [110, -222],
        [150 + 50 * pull, -222],
      ]}
      opacity={pulseBetween(cycleProgress, 0.02, 0.54)}
    />
  );
  return (
    <g>
      <Group
        scale={1.12}
        y={-20 - 12 * Math.sin(turn * Math.PI)}
        angleDeg={5 * Math.sin(turn * 2 * Math.PI)}
      >
        <DrapedDough
          radius={lerp(205, 245, (cycleIndex + pull) / 3)}
          angleDeg={(cycleIndex + turn) * 50}
          fistX={lerp(78, 112, pull - turn)}
        />
      </Group>
      {arrow}
      <Mirror>{arrow}</Mirror>
      <Group y={-130}>
        <ArcArrow
          radiusX={240}
          radiusY={115}
          startDeg={-125}
          endDeg={lerp(-105, -58, turn)}
          opacity={pulseBetween(cycleProgress, 0.52, 1)}
        />
      </Group>
    </g>
  );
}

function SizeScene({ progress }: SceneProps): ReactElement {
  const pose = animatePose(progress, [
    [0.05, [172, 70, -14, 0.4]],
    [0.3, [186, 76, -14, 0.2]],
    [0.55, [290, 420, -8, 0]],
  ]);
  return (
    <g>
      <TopCounter />
      <PizzaBase radius={lerp(214, FINAL_RADIUS, easeBetween(progress, 0.05, 0.3))} />
      <HandPair pose={pose} />
      <Group opacity={easeBetween(progress, 0.4, 0.48)}>
        <DimensionLine halfWidth={lerp(110, FINAL_RADIUS - 8, easeBetween(progress, 0.42, 0.65))} />
        <Badge x={0} y={0} size={32} fill={colors.accent}>
          30 cm · 12 in
        </Badge>
      </Group>
    </g>
  );
}

function TopScene({ progress }: SceneProps): ReactElement {
  const spread = easeBetween(progress, 0.04, 0.58);
  const spiral = createRange(121).map((index) => {
    const turnCount = (index / 120) * spread * 3.5;
    return offsetPoint([0, 0], turnCount * 360 - 130, Math.min(156, turnCount * 62));
  });
  const [x, y] = getItem(spiral, -1);
  const exit = 300 * easeBetween(progress, 0.56, 0.68);
  return (
    <g>
      <TopCounter />
      <PizzaBase radius={FINAL_RADIUS} />
      <path d={buildCurvePath(spiral)} strokeWidth={80} />
      <path d={buildCurvePath(spiral)} strokeWidth={71} stroke={colors.sauce} />
      <Toppings radius={180} progress={easeBetween(progress, 0.6, 0.88)} />
      <Group x={x + exit} y={y + exit}>
        <path d="M0 0 130 130" strokeWidth={22} />
        <path d="M0 0 130 130" strokeWidth={12} stroke={colors.steelLight} />
        <circle r={36} fill={colors.steelLight} />
        <circle r={24} fill={colors.sauce} strokeWidth={4} />
        <TopHand pose={[128, 108, -36, 1]} spread={0} />
      </Group>
    </g>
  );
}

export const stretchPizza: VideoArtwork = {
  steps: [
    { durationSec: 5, viewLabel: 'From above', Scene: FlourScene },
    { durationSec: 7.5, viewLabel: 'From above', Scene: PressScene },
    { durationSec: 7, viewLabel: 'From above', Scene: StretchScene },
    { durationSec: 7, viewLabel: 'From the front', Scene: KnucklesScene },
    { durationSec: 5, viewLabel: 'From above', Scene: SizeScene },
    { durationSec: 6.5, viewLabel: 'From above', Scene: TopScene },
  ],
  thumbnail: (
    <g transform="translate(0 -26) scale(0.7)">
      <PizzaBase radius={180} />
      <HandPair pose={[100, 46, -14, 0]} hasSleeve={false} />
    </g>
  ),
};
