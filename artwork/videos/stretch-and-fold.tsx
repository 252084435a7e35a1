import type { ReactElement } from 'react';

import { ArcArrow, Arrow } from '../components/Arrow';
import { BowlDiagram } from '../components/BowlDiagram';
import { Bubbles, buildDomePath, Dough, DoughStrand } from '../components/Dough';
import { Clip, Group } from '../components/Group';
import { SideHand, TopHand } from '../components/Hand';
import { Bowl, COUNTER_Y, SideCounter, SideView, Towel, WaterDrop } from '../components/Kitchen';
import { RestingDough } from '../components/RestingDough';
import { Badge } from '../components/Text';
import { lerp } from '../lib/geometry';
import {
  animateNumber,
  animatePose,
  animateSpine,
  easeBetween,
  getCycle,
  pulseBetween,
  type SpineNode,
} from '../lib/keyframes';
import type { SceneProps, VideoArtwork } from '../lib/lessons';
import { colors } from '../theme';

// Spines run from the baker's side of the bowl (right) to the edge that the hand takes.
const RELAXED: SpineNode[] = [
  [150, -70, 46],
  [60, -66, 58],
  [-30, -66, 58],
  [-90, -72, 50],
  [-130, -80, 42],
  [-160, -88, 32],
  [-180, -94, 24],
];
const GRIPPED: SpineNode[] = [
  [150, -70, 46],
  [60, -66, 58],
  [-30, -66, 58],
  [-88, -76, 50],
  [-122, -100, 36],
  [-132, -126, 28],
  [-132, -150, 23],
];
const STRETCHED: SpineNode[] = [
  [140, -64, 48],
  [50, -60, 52],
  [-30, -68, 56],
  [-70, -124, 52],
  [-86, -210, 32],
  [-86, -285, 24],
  [-80, -345, 24],
];
const ARCHED: SpineNode[] = [
  [140, -64, 48],
  [50, -60, 52],
  [-40, -66, 54],
  [-92, -120, 42],
  [-72, -200, 30],
  [-8, -250, 23],
  [56, -256, 24],
];
const FOLDED: SpineNode[] = [
  [140, -64, 48],
  [50, -60, 52],
  [-50, -62, 52],
  [-104, -98, 44],
  [-52, -138, 34],
  [26, -142, 29],
  [96, -128, 24],
];

/** One fold, as a function of `phase`: 0-1 reach, 1-2 stretch, 2-3 fold, 3-4 release. */
function Fold({ phase, hasSleeve }: { phase: number; hasSleeve?: boolean }): ReactElement {
  const spine = animateSpine(phase, [
    [0.75, RELAXED],
    [1, GRIPPED],
    [2, STRETCHED],
    [2.5, ARCHED],
    [3, FOLDED],
  ]);
  const pose = animatePose(phase, [
    [0, [110, -310, 20, 0.3]],
    [0.35, [-70, -230, 46, 0.2]],
    [0.62, [-112, -104, 66, 0.4]],
    [0.75, [-134, -108, 60, 0.9]],
    [1, [-132, -156, 52, 0.95]],
    [2, [-80, -351, 12, 0.95]],
    [2.5, [56, -262, 14, 0.95]],
    [3, [96, -138, 38, 0.95]],
    [3.3, [100, -160, 38, 0.4]],
    [4, [110, -310, 20, 0.3]],
  ]);
  return (
    <g>
      <Bowl>
        <DoughStrand
          spine={spine}
          creaseStart={0.64}
          creaseSide={1}
          creaseOpacity={easeBetween(phase, 2.7, 2.85)}
        />
      </Bowl>
      <SideHand pose={pose} wristDeg={(pose[2] - 30) * 0.4} hasSleeve={hasSleeve} />
    </g>
  );
}

function FoldView({ phase }: { phase: number }): ReactElement {
  return (
    <SideView>
      <Fold phase={phase} />
    </SideView>
  );
}

const WATER_BOWL_PATH = 'M-170 40C-170 150-110 200-60 200H60C110 200 170 150 170 40Z';

function WetHandScene({ progress }: SceneProps): ReactElement {
  const pose = animatePose(progress, [
    [0.05, [30, -110, 200, 0]],
    [0.3, [0, 90, 195, 0]],
    [0.42, [-22, 92, 206, 0]],
    [0.54, [16, 90, 190, 0]],
    [0.76, [20, -130, 198, 0]],
  ]);
  const waveHeight = Math.sin(progress * 34) * 12 * pulseBetween(progress, 0.18, 0.85, 0.15);
  return (
    <g>
      <SideCounter />
      <path d={WATER_BOWL_PATH} fill={colors.surface} />
      {[-36, 2, 38].map((x, index) => {
        const fall = easeBetween(progress, 0.7 + index * 0.05, 0.95 + index * 0.05);
        return (
          <Group key={x} x={x} y={lerp(-30, 66, fall)} opacity={pulseBetween(fall, 0, 1)}>
            <WaterDrop />
          </Group>
        );
      })}
      <TopHand pose={pose} spread={0.8} />
      <Clip path={WATER_BOWL_PATH}>
        <path
          d={`M-180 78q45 ${waveHeight} 90 0t90 0 90 0 90 0V210H-180Z`}
          fill={colors.water}
          fillOpacity={0.55}
          strokeWidth={4}
        />
      </Clip>
      <path d={WATER_BOWL_PATH} />
      <rect x={-182} y={28} width={364} height={22} rx={11} fill={colors.surface} />
    </g>
  );
}

function ReachScene({ progress }: SceneProps): ReactElement {
  return (
    <g>
      <FoldView phase={easeBetween(progress, 0.05, 0.95)} />
      <Group x={-110} y={-50}>
        <ArcArrow
          radiusX={120}
          startDeg={-105}
          endDeg={-175}
          opacity={pulseBetween(progress, 0.08, 0.6)}
        />
      </Group>
    </g>
  );
}

function StretchScene({ progress }: SceneProps): ReactElement {
  return (
    <g>
      <FoldView phase={1 + easeBetween(progress, 0.05, 0.85)} />
      <Arrow
        points={[
          [-210, -30],
          [-210, lerp(-70, -170, easeBetween(progress, 0.1, 0.7))],
        ]}
        opacity={pulseBetween(progress, 0.1, 1)}
      />
      <Badge x={110} y={-55} opacity={pulseBetween(progress, 0.6, 1)}>
        Feel it pull back
      </Badge>
    </g>
  );
}

function FoldScene({ progress }: SceneProps): ReactElement {
  return (
    <g>
      <Group x={-70} y={-10}>
        <ArcArrow
          radiusX={130}
          startDeg={-165}
          endDeg={-85}
          opacity={pulseBetween(progress, 0.36, 0.9)}
        />
      </Group>
      <FoldView
        phase={animateNumber(progress, [
          [0.05, 2],
          [0.65, 3],
          [1, 4],
        ])}
      />
    </g>
  );
}

function RepeatScene({ progress }: SceneProps): ReactElement {
  const { cycleIndex, cycleProgress } = getCycle(progress, 3);
  const turn = easeBetween(cycleProgress, 0, 0.24);
  const phase = animateNumber(cycleProgress, [
    [0.16, 0],
    [0.46, 1],
    [0.65, 2],
    [0.86, 3],
    [1, 4],
  ]);
  const arrowOpacity = pulseBetween(cycleProgress, 0, 0.32, 0.05);
  return (
    <g>
      <FoldView phase={phase} />
      <Group y={COUNTER_Y} opacity={1 - easeBetween(turn, 0.3, 0.8)}>
        <Bowl>
          <DoughStrand spine={FOLDED} creaseStart={0.64} creaseSide={1} creaseOpacity={1} />
        </Bowl>
      </Group>
      <Group y={95}>
        <ArcArrow
          radiusX={275}
          radiusY={60}
          startDeg={160}
          endDeg={lerp(120, 25, turn)}
          opacity={arrowOpacity}
        />
      </Group>
      <Group x={-256} y={-224} scale={0.8}>
        <BowlDiagram
          quarterTurns={cycleIndex + turn}
          foldCount={cycleIndex + 1 + easeBetween(phase, 2.4, 3)}
        />
        <Badge x={0} y={120} size={31}>{`Side ${cycleIndex + 2}`}</Badge>
      </Group>
    </g>
  );
}

function RestScene({ progress }: SceneProps): ReactElement {
  const cover = easeBetween(progress, 0.08, 0.3);
  const rest = easeBetween(progress, 0.3, 0.8);
  return (
    <RestingDough rest={rest} clockOpacity={easeBetween(progress, 0.24, 0.32)}>
      <Bowl>
        <Group y={-20}>
          <Dough outline={buildDomePath(lerp(150, 205, rest), lerp(140, 118, rest), 1 - rest)}>
            <Group y={-62}>
              <Bubbles count={8} radiusX={120} radiusY={36} />
            </Group>
          </Dough>
        </Group>
      </Bowl>
      <Group y={lerp(-300, -196, cover)} opacity={easeBetween(cover, 0, 0.3)}>
        <Towel halfWidth={226} />
      </Group>
    </RestingDough>
  );
}

export const stretchAndFold: VideoArtwork = {
  steps: [
    { durationSec: 4.5, viewLabel: 'From the side', Scene: WetHandScene },
    { durationSec: 5, viewLabel: 'From the side', Scene: ReachScene },
    { durationSec: 4.5, viewLabel: 'From the side', Scene: StretchScene },
    { durationSec: 4.5, viewLabel: 'From the side', Scene: FoldScene },
    { durationSec: 12, viewLabel: 'From the side', Scene: RepeatScene },
    { durationSec: 5.5, viewLabel: 'From the side', Scene: RestScene },
  ],
  thumbnail: (
    <g transform="translate(0 154) scale(0.65)">
      <Fold phase={2.1} hasSleeve={false} />
    </g>
  ),
};
