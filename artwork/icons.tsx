import type { ReactElement, ReactNode } from 'react';

import { Canvas } from './components/Canvas';
import type { PngImage } from './lib/output';
import { colors } from './theme';

// The mark is the app's boule in the mouth of a brick oven, on the illustrations' 120 grid.
const LOAF_PATH = 'M11 76C11 46 33 27 60 27s49 19 49 49c0 14-20 20-49 20S11 90 11 76Z';
const BASE_PATH = 'M11 74c9 9 27 12 49 12s40-3 49-12c1 16-20 22-49 22S10 90 11 74Z';
const EAR_PATH = 'M25 63C36 40 66 33 93 49 70 63 45 58 25 63Z';
const SCORES_PATH = 'M43 70l5 6M57 69l5 7M71 67l5 7M84 63l5 6';
const LOAF_TRANSFORM = 'translate(7.2 24) scale(0.88)';
const ARCH_PATH = 'M8 88V63a52 52 0 0 1 104 0v25a4 4 0 0 1-4 4H12a4 4 0 0 1-4-4Z';
const MOUTH_PATH = 'M24 92V63a36 36 0 0 1 72 0v29Z';
const JOINT_ANGLES_DEG = [-90, -54, -18, 18, 54, 90];

function BrickJoints(): ReactElement {
  return (
    <g>
      {JOINT_ANGLES_DEG.map((angleDeg) => (
        <path key={angleDeg} d="M60 11v16" transform={`rotate(${angleDeg} 60 63)`} />
      ))}
    </g>
  );
}

function ColorMark(): ReactElement {
  return (
    <g strokeWidth={3.2}>
      <path d={ARCH_PATH} fill={colors.primary} />
      <path d={MOUTH_PATH} fill={colors.outline} />
      <BrickJoints />
      <g transform={LOAF_TRANSFORM} strokeWidth={3.6}>
        <path d={LOAF_PATH} fill={colors.crust} stroke="none" />
        <path d={BASE_PATH} fill={colors.crustShade} stroke="none" />
        <path d={LOAF_PATH} />
        <path d={EAR_PATH} fill={colors.dough} />
        <path d="M38 54c12-9 28-10 41-6" stroke={colors.crustLight} strokeWidth={2.5} />
        <path d={SCORES_PATH} stroke={colors.dough} />
      </g>
    </g>
  );
}

function SilhouetteMark(): ReactElement {
  return (
    <g stroke="none">
      <mask id="silhouette">
        <path d={ARCH_PATH} fill="white" />
        <g stroke="black" strokeWidth={4}>
          <path d={MOUTH_PATH} fill="black" strokeWidth={1} />
          <BrickJoints />
        </g>
        <g transform={LOAF_TRANSFORM}>
          <path d={LOAF_PATH} stroke="black" strokeWidth={10} />
          <path d={LOAF_PATH} fill="white" />
          <path d={EAR_PATH} fill="black" />
          <path d={SCORES_PATH} stroke="black" strokeWidth={4.5} />
        </g>
      </mask>
      <rect width={120} height={120} fill="white" mask="url(#silhouette)" />
    </g>
  );
}

function SplashMark(): ReactElement {
  return (
    <g>
      <circle cx={60} cy={62} r={78} fill={colors.accent} stroke="none" />
      <ColorMark />
    </g>
  );
}

function renderIcon(mark: ReactNode, scale: number, background?: string): ReactElement {
  return (
    <Canvas width={120} height={120} background={background}>
      <g transform={`translate(60 60) scale(${scale}) translate(-60 -61)`}>{mark}</g>
    </Canvas>
  );
}

// Android's adaptive icon safe zone is a centred circle with 66/108 of the canvas width.
const SAFE_ZONE_SCALE = 0.55;

export const icons: Record<string, PngImage> = {
  icon: { svg: renderIcon(<ColorMark />, 0.86, colors.accent), format: 'rgb', widthPx: 1024 },
  'adaptive-icon': {
    svg: renderIcon(<ColorMark />, SAFE_ZONE_SCALE),
    format: 'rgba',
    widthPx: 1024,
  },
  'monochrome-icon': {
    svg: renderIcon(<SilhouetteMark />, SAFE_ZONE_SCALE),
    format: 'rgba',
    widthPx: 1024,
  },
  'notification-icon': { svg: renderIcon(<SilhouetteMark />, 1.04), format: 'rgba', widthPx: 96 },
  'splash-icon': { svg: renderIcon(<SplashMark />, 0.74), format: 'rgba', widthPx: 1024 },
};
