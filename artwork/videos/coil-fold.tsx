import type { ReactElement, ReactNode } from 'react';

import { ArcArrow, Arrow } from '../components/Arrow';
import { Bubbles, buildDomePath, Dough, DoughStrand } from '../components/Dough';
import { Clip, Group } from '../components/Group';
import { SideHand } from '../components/Hand';
import { SideView, WaterDrop } from '../components/Kitchen';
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

// Spines run from the baker's side of the dish (right) to the end that tucks under. The first node
// lies below the dish, which clips it to a pool of dough.
const RELAXED: SpineNode[] = [
  [170, 0, 76],
  [105, -26, 64],
  [36, -44, 52],
  [-36, -48, 48],
  [-104, -44, 46],
  [-166, -36, 40],
  [-216, -26, 26],
];
const GRIPPED: SpineNode[] = [
  [166, 4, 80],
  [104, -36, 62],
  [36, -88, 44],
  [-36, -96, 42],
  [-100, -58, 46],
  [-158, -36, 40],
  [-208, -26, 24],
];
const PEELING: SpineNode[] = [
  [140, 70, 140],
  [78, -86, 50],
  [32, -204, 38],
  [-40, -224, 40],
  [-88, -150, 36],
  [-112, -66, 34],
  [-164, -20, 20],
];
const LIFTED: SpineNode[] = [
  [122, 100, 172],
  [66, -120, 44],
  [32, -288, 35],
  [-40, -316, 40],
  [-90, -254, 38],
  [-96, -186, 30],
  [-72, -132, 13],
];
const LANDING: SpineNode[] = [
  [116, 84, 160],
  [52, -84, 52],
  [-18, -196, 40],
  [-96, -206, 40],
  [-144, -134, 38],
  [-124, -58, 34],
  [-48, -32, 15],
];
const COILED: SpineNode[] = [
  [86, 20, 116],
  [40, -62, 74],
  [-26, -112, 48],
  [-92, -110, 45],
  [-126, -68, 42],
  [-86, -44, 33],
  [-14, -40, 27],
];

const DISH_WALL_PATH = 'M-256-120-246-40Q-242-11-212-11H212Q242-11 246-40L256-120';

/** A shallow dish in cross-section, standing on y = 0. */
function Dish({ children }: { children: ReactNode }): ReactElement {
  return (
    <g>
      <path d={`${DISH_WALL_PATH}Z`} fill={colors.surface} />
      <Clip path={`${DISH_WALL_PATH}H400V-600H-400V-120Z`}>{children}</Clip>
      <path d={DISH_WALL_PATH} strokeWidth={26} />
      <path d={DISH_WALL_PATH} strokeWidth={16} stroke={colors.accent} />
    </g>
  );
}

/** One coil, as a function of `phase`: 0-1 reach, 1-2 lift, 2-3 tuck, 3-4 release. */
function Coil({ phase, hasSleeve }: { phase: number; hasSleeve?: boolean }): ReactElement {
  const spine = animateSpine(phase, [
    [0.65, RELAXED],
    [1, GRIPPED],
    [1.55, PEELING],
    [2, LIFTED],
    [2.6, LANDING],
    [3.15, COILED],
  ]);
  const [x, y, angleDeg, curl] = animatePose(phase, [
    [0, [40, -290, 50, 0.2]],
    [0.65, [-12, -102, 64, 0.5]],
    [1, [-24, -104, 54, 0.65]],
    [1.55, [-20, -214, 34, 0.65]],
    [2, [-20, -306, 20, 0.65]],
    [2.6, [-66, -200, 30, 0.65]],
    [3, [-50, -136, 44, 0.5]],
    [3.4, [10, -190, 52, 0.2]],
    [4, [40, -290, 50, 0.2]],
  ]);
  const handProps = { isPalmUp: true, hasSleeve, wristDeg: 8 };
  return (
    <g>
      <Dish>
        <SideHand pose={[x - 16, y - 14, angleDeg + 17, curl]} {...handProps} />
        <DoughStrand
          spine={spine}
          creaseStart={0.8}
          creaseSide={-1}
          creaseOpacity={easeBetween(phase, 2.6, 2.8)}
        />
      </Dish>
      <SideHand pose={[x, y, angleDeg, curl]} {...handProps} />
    </g>
  );
}

function CoilView({ phase }: { phase: number }): ReactElement {
  return (
    <SideView>
      <Coil phase={phase} />
    </SideView>
  );
}

function ReachScene({ progress }: SceneProps): ReactElement {
  return (
    <g>
      <CoilView phase={easeBetween(progress, 0.28, 0.95)} />
      {[10, 50, 90].map((x, index) => {
        const fall = easeBetween(progress, index * 0.06 - 0.06, 0.24 + index * 0.06);
        return (
          <Group key={x} x={x} y={lerp(10, 80, fall)} opacity={pulseBetween(fall, 0, 1)}>
            <WaterDrop />
          </Group>
        );
      })}
    </g>
  );
}

function LiftScene({ progress }: SceneProps): ReactElement {
  const lift = easeBetween(progress, 0.05, 0.88);
  return (
    <g>
      <CoilView phase={1 + lift} />
      <Arrow
        points={[
          [-220, 30],
          [-220, lerp(-20, -130, lift)],
        ]}
        opacity={pulseBetween(progress, 0.08, 1)}
      />
    </g>
  );
}

function TuckScene({ progress }: SceneProps): ReactElement {
  return (
    <g>
      <CoilView
        phase={animateNumber(progress, [
          [0.05, 2],
          [0.66, 3],
          [1, 4],
        ])}
      />
      <Group x={-125} y={62}>
        <ArcArrow
          radiusX={92}
          radiusY={112}
          startDeg={235}
          endDeg={152}
          opacity={pulseBetween(progress, 0.42, 0.98)}
        />
      </Group>
    </g>
  );
}

function TurnAndCoil({ progress, label }: SceneProps & { label: string }): ReactElement {
  const turn = easeBetween(progress, 0, 0.24);
  const phase = animateNumber(progress, [
    [0.2, 0],
    [0.4, 1],
    [0.62, 2],
    [0.86, 3],
    [1, 4],
  ]);
  const turnOpacity = pulseBetween(progress, 0, 0.3, 0.05);
  return (
    <g>
      <CoilView phase={phase} />
      <Group opacity={1 - easeBetween(turn, 0.3, 0.8)}>
        <CoilView phase={4} />
      </Group>
      <Group y={130}>
        <ArcArrow
          radiusX={305}
          radiusY={50}
          startDeg={160}
          endDeg={lerp(120, 25, turn)}
          opacity={turnOpacity}
        />
      </Group>
      <Badge x={-200} y={-245} opacity={pulseBetween(progress, 0, 0.45, 0.05)}>
        {label}
      </Badge>
    </g>
  );
}

function OtherEndScene({ progress }: SceneProps): ReactElement {
  return <TurnAndCoil progress={progress} label="Half turn" />;
}

function SidesScene({ progress }: SceneProps): ReactElement {
  const { cycleIndex, cycleProgress } = getCycle(progress, 2);
  return (
    <TurnAndCoil progress={cycleProgress} label={cycleIndex === 0 ? 'Quarter turn' : 'Half turn'} />
  );
}

function RestScene({ progress }: SceneProps): ReactElement {
  const cover = easeBetween(progress, 0.12, 0.34);
  const rest = easeBetween(progress, 0.34, 0.8);
  return (
    <RestingDough rest={rest} clockOpacity={easeBetween(progress, 0.28, 0.36)}>
      <Dish>
        <Group y={-16}>
          <Dough
            outline={buildDomePath(
              lerp(160, 200, rest),
              lerp(138, 96, easeBetween(progress, 0, 0.6)),
              0.6 - rest / 2,
            )}
          >
            <Group y={-50}>
              <Bubbles count={9} radiusX={125} radiusY={30} />
            </Group>
          </Dough>
        </Group>
      </Dish>
      <Group y={lerp(-230, -128, cover)} opacity={easeBetween(cover, 0, 0.3)}>
        <rect x={-34} y={-84} width={68} height={22} rx={11} fill={colors.accent} />
        <path
          d="M-256 0C-230-54-140-62 0-62S230-54 256 0Z"
          fill={colors.surface}
          fillOpacity={0.45}
        />
        <rect x={-274} y={-8} width={548} height={16} rx={8} fill={colors.accent} />
      </Group>
    </RestingDough>
  );
}

export const coilFold: VideoArtwork = {
  steps: [
    { durationSec: 5.5, viewLabel: 'From the side', Scene: ReachScene },
    { durationSec: 5.5, viewLabel: 'From the side', Scene: LiftScene },
    { durationSec: 5.5, viewLabel: 'From the side', Scene: TuckScene },
    { durationSec: 6, viewLabel: 'From the side', Scene: OtherEndScene },
    { durationSec: 10, viewLabel: 'From the side', Scene: SidesScene },
    { durationSec: 5.5, viewLabel: 'From the side', Scene: RestScene },
  ],
  thumbnail: (
    <g transform="translate(0 146) scale(0.68)">
      <Coil phase={2.55} hasSleeve={false} />
    </g>
  ),
};
