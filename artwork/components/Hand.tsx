import type { ReactElement, ReactNode } from 'react';

import {
  buildCurvePath,
  getAngleDeg,
  getItem,
  lerp,
  lerpPoint,
  offsetPoint,
  type Point,
} from '../lib/geometry';
import type { HandPose } from '../lib/keyframes';
import { colors, OUTLINE_WIDTH } from '../theme';
import { Group } from './Group';

const FINGER_WIDTH = 21;
const THUMB_WIDTH = 25;
const CONTOUR_WIDTH = 8;
// In both views the wrist is at the local origin and the fingers point along +x.
const FOREARM_PATH = 'M0-27A27 27 0 0 1 0 27L-92 35V-35Z';

type Bone = [length: number, bendDeg: number];

function buildJoints(knuckle: Point, bones: Bone[]): Point[] {
  const joints = [knuckle];
  let angleDeg = 0;
  for (const [length, bendDeg] of bones) {
    angleDeg += bendDeg;
    joints.push(offsetPoint(getItem(joints, -1), angleDeg, length));
  }
  return joints;
}

function Finger({ joints }: { joints: Point[] }): ReactElement {
  const path = buildCurvePath(joints);
  return (
    <g>
      <path d={path} strokeWidth={FINGER_WIDTH + CONTOUR_WIDTH} />
      <path d={path} strokeWidth={FINGER_WIDTH} stroke={colors.skin} />
    </g>
  );
}

function Nail({ joints, opacity = 1 }: { joints: Point[]; opacity?: number }): ReactElement {
  const tip = getItem(joints, -1);
  return (
    <Group x={tip[0]} y={tip[1]} angleDeg={getAngleDeg(getItem(joints, -2), tip)}>
      <rect
        x={-8}
        y={-6}
        width={14}
        height={12}
        rx={5}
        fill={colors.nail}
        fillOpacity={opacity}
        stroke="none"
      />
    </Group>
  );
}

interface ArmProps {
  /** Bend between the forearm and the hand. */
  wristDeg?: number;
  /** False ends the arm at the cuff, for drawings without a frame that crops it. */
  hasSleeve?: boolean;
}

interface HandShapeProps extends ArmProps {
  palmPath: string;
  thumbJoints: Point[];
  /** The fingers. */
  children: ReactNode;
}

/** Draws all contours before all fills, which merges the parts into one outlined shape. */
function HandShape({
  palmPath,
  thumbJoints,
  wristDeg = 0,
  hasSleeve = true,
  children,
}: HandShapeProps): ReactElement {
  const thumbPath = buildCurvePath(thumbJoints);
  return (
    <g strokeWidth={OUTLINE_WIDTH}>
      <path d={FOREARM_PATH} transform={`rotate(${wristDeg})`} strokeWidth={CONTOUR_WIDTH} />
      <path d={palmPath} strokeWidth={CONTOUR_WIDTH} />
      {children}
      <path d={thumbPath} strokeWidth={THUMB_WIDTH + CONTOUR_WIDTH} />
      <path d={palmPath} fill={colors.skin} stroke="none" />
      <path d={thumbPath} strokeWidth={THUMB_WIDTH} stroke={colors.skin} />
      <Nail joints={thumbJoints} />
      <Group angleDeg={wristDeg}>
        <path d={FOREARM_PATH} fill={colors.skin} stroke="none" />
        {hasSleeve && <path d="M-100-41-800-75V75L-100 41Z" fill={colors.premium} />}
        <rect x={-108} y={-46} width={32} height={92} rx={11} fill={colors.surface} />
      </Group>
    </g>
  );
}

const TOP_PALM_PATH = 'M0-27C14-30 22-46 44-50L62-45 92-46Q104-8 84 45C54 50 24 40 0 27Z';
const TOP_FINGERS: { knuckle: Point; length: number; spreadDeg: number }[] = [
  { knuckle: [84, -35.5], length: 68, spreadDeg: -8 },
  { knuckle: [88, -12], length: 75, spreadDeg: 0 },
  { knuckle: [84, 11.5], length: 71, spreadDeg: 8 },
  { knuckle: [76, 35], length: 58, spreadDeg: 18 },
];

interface TopHandProps extends ArmProps {
  /** Positions the knuckles. At `angleDeg` 0 the fingers point up. */
  pose: HandPose;
  /** Sideways curve of the fingers toward the thumb, in [0, 1]. */
  cup?: number;
  spread?: number;
}

/** The back of a right hand. Wrap it in `Mirror` for a left hand. */
export function TopHand({
  pose: [x, y, angleDeg, curl],
  cup = 0,
  spread = 0.3,
  ...armProps
}: TopHandProps): ReactElement {
  const thumbTuck = Math.max(curl, 1 - 2 * spread);
  const thumbJoints: Point[] = [
    [24, -24],
    lerpPoint([52, -60], [52, -54], thumbTuck),
    lerpPoint([84, -76], [86, -62], thumbTuck),
  ];
  return (
    <g transform={`translate(${x} ${y}) rotate(${angleDeg - 90}) translate(-88 0)`}>
      <HandShape palmPath={TOP_PALM_PATH} thumbJoints={thumbJoints} {...armProps}>
        {TOP_FINGERS.map(({ knuckle, length, spreadDeg }) => {
          // Curled fingers bend away from the viewer, so they are drawn foreshortened.
          const boneLength = (length * lerp(1, 0.36, curl)) / 3;
          const joints = buildJoints(knuckle, [
            [boneLength, spreadDeg * spread - 4 * cup],
            [boneLength, (spreadDeg * 0.4 - 16) * cup],
            [boneLength, -16 * cup],
          ]);
          return (
            <g key={spreadDeg}>
              <Finger joints={joints} />
              <Nail joints={joints} opacity={Math.max(0, 1 - curl * 1.5)} />
            </g>
          );
        })}
      </HandShape>
      <path d="M54-19l20-3M56 0h20M53 18l18 3" stroke={colors.skinShade} strokeWidth={3.5} />
    </g>
  );
}

const SIDE_PALM_PATH = 'M0-27C26-27 52-36 78-30Q94-24 92-8C88 10 66 12 56 30 38 44 16 34 0 27Z';
const SIDE_GRIP_POINT: Point = [116, 50];

interface SideHandProps extends ArmProps {
  /** Positions the point where thumb and fingers meet. Positive `angleDeg` tips the hand down. */
  pose: HandPose;
  /** 1 lays the thumb along the palm, for cupping and scooping. */
  thumbTuck?: number;
  isPalmUp?: boolean;
}

/** A hand in profile, reaching in from the right. */
export function SideHand({
  pose: [x, y, angleDeg, curl],
  thumbTuck = 0,
  isPalmUp = false,
  ...armProps
}: SideHandProps): ReactElement {
  const thumbJoints: Point[] = [
    [28, 16],
    lerpPoint(lerpPoint([58, 46], [64, 42], curl), [64, 22], thumbTuck),
    lerpPoint(lerpPoint([86, 70], [98, 56], curl), [98, 20], thumbTuck),
  ];
  const [gripX, gripY] = SIDE_GRIP_POINT;
  return (
    <Group x={x} y={y} angleDeg={-angleDeg}>
      <g transform={`scale(-1 ${isPalmUp ? -1 : 1}) translate(${-gripX} ${-gripY})`}>
        <HandShape palmPath={SIDE_PALM_PATH} thumbJoints={thumbJoints} {...armProps}>
          {[3, 2, 1, 0].map((fingerIndex) => {
            const lengthScale = getItem([1, 1.12, 1.1, 0.94], fingerIndex);
            const joints = buildJoints(
              [76, -19],
              [
                [42 * lengthScale, lerp(16, 28, curl) - fingerIndex * lerp(9, 11, curl)],
                [28 * lengthScale, lerp(6, 40 - fingerIndex * 5, curl)],
                [22 * lengthScale, lerp(4, 26, curl)],
              ],
            );
            return <Finger key={fingerIndex} joints={joints} />;
          })}
        </HandShape>
      </g>
    </Group>
  );
}

/** A hand with only the index finger extended, pointing down at its tip (`x`, `y`). */
export function PointingHand({
  x,
  y,
  angleDeg,
  ...armProps
}: ArmProps & { x: number; y: number; angleDeg: number }): ReactElement {
  return (
    <g transform={`translate(${x} ${y}) rotate(${angleDeg + 90}) scale(1 -1) translate(-179 35.5)`}>
      <HandShape
        palmPath={TOP_PALM_PATH}
        thumbJoints={[
          [24, -24],
          [52, -54],
          [84, -60],
        ]}
        {...armProps}
      >
        {TOP_FINGERS.map(({ knuckle }, index) => (
          <Finger key={index} joints={buildJoints(knuckle, [[index === 0 ? 80 : 25, 0]])} />
        ))}
        <Nail joints={buildJoints(getItem(TOP_FINGERS, 0).knuckle, [[80, 0]])} />
      </HandShape>
    </g>
  );
}

/** Reflects `children` across the y axis. */
export function Mirror({ children }: { children: ReactNode }): ReactElement {
  return <g transform="scale(-1 1)">{children}</g>;
}

/** A right hand at `pose` and its reflection across the y axis. */
export function HandPair(props: TopHandProps): ReactElement {
  return (
    <g>
      <Mirror>
        <TopHand {...props} />
      </Mirror>
      <TopHand {...props} />
    </g>
  );
}
