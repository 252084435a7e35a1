import type { ReactElement } from 'react';

import { buildDomePath } from '../components/Dough';
import { Clip, Group } from '../components/Group';
import { buildPolygonPath, createBlob, getDistance, getNoise, lerp } from '../lib/geometry';
import type { InfographicArtwork } from '../lib/lessons';
import { colors } from '../theme';

type Hole = [x: number, y: number, radius: number];

interface Crumb {
  outline: string;
  crustColor: string;
  largeHoles: Hole[];
  maxHoleRadius: number;
  wallWidth: number;
  /** Width of a hole relative to its height. */
  holeAspectRatio: number;
  irregularity: number;
}

const UNDERPROOFED: Crumb = {
  outline: 'M-112 0Q-152 0-146-44C-134-110-56-196 0-196S134-110 146-44Q152 0 112 0Z',
  crustColor: colors.crust,
  largeHoles: [
    [-6, -136, 36],
    [56, -112, 22],
    [-66, -92, 27],
    [92, -62, 21],
    [22, -70, 15],
  ],
  maxHoleRadius: 4,
  wallWidth: 9,
  holeAspectRatio: 0.7,
  irregularity: 0.05,
};

const WELL_PROOFED: Crumb = {
  outline:
    'M-100 0Q-164 0-164-76C-164-140-116-184-60-200L-34-218-28-200C70-212 164-164 164-76Q164 0 100 0Z',
  crustColor: colors.crustShade,
  largeHoles: [],
  maxHoleRadius: 15,
  wallWidth: 4,
  holeAspectRatio: 0.8,
  irregularity: 0.04,
};

const OVERPROOFED: Crumb = {
  outline:
    'M-150 0Q-176 0-174-28C-168-96-110-116-50-114Q0-110 50-114C110-116 168-96 174-28Q176 0 150 0Z',
  crustColor: colors.crustLight,
  largeHoles: [],
  maxHoleRadius: 11,
  wallWidth: 2,
  holeAspectRatio: 1.6,
  irregularity: 0.15,
};

const TRAPPED_AIR: Crumb = {
  ...WELL_PROOFED,
  outline: buildDomePath(164, 198, 0.7),
  largeHoles: [[34, -112, 50]],
  maxHoleRadius: 11,
};

/** Packs non-overlapping holes by rejection sampling, from the largest radius to the smallest. */
function packHoles({ largeHoles, maxHoleRadius, wallWidth }: Crumb): Hole[] {
  const attemptCount = 1500;
  const holes = [...largeHoles];
  for (let index = 0; index < attemptCount; index += 1) {
    const x = lerp(-175, 175, getNoise(index));
    const y = -210 * getNoise(index + attemptCount);
    const radius = lerp(2.5, maxHoleRadius, Math.exp(-index / 130));
    if (
      holes.every((hole) => getDistance([x, y], [hole[0], hole[1]]) > radius + hole[2] + wallWidth)
    ) {
      holes.push([x, y, radius]);
    }
  }
  return holes;
}

function Slice({ crumb, y }: { crumb: Crumb; y: number }): ReactElement {
  const { outline, crustColor, holeAspectRatio, irregularity } = crumb;
  return (
    <Group y={y}>
      <path d={outline} fill={colors.dough} stroke="none" />
      <Clip path={outline}>
        {packHoles(crumb).map(([holeX, holeY, radius], index) => (
          <Group key={index} x={holeX} y={holeY} angleDeg={holeX / 5}>
            <path
              d={buildPolygonPath(
                createBlob(
                  radius * Math.min(1, holeAspectRatio),
                  radius / Math.max(1, holeAspectRatio),
                  irregularity,
                ),
              )}
              fill={colors.doughLine}
              stroke="none"
            />
          </Group>
        ))}
        <path d={outline} stroke={crustColor} strokeWidth={26} />
      </Clip>
      <path d={outline} />
    </Group>
  );
}

export const readingTheCrumb: InfographicArtwork = {
  panels: [
    { layout: 'side', tint: colors.primaryMuted, picture: <Slice crumb={UNDERPROOFED} y={98} /> },
    {
      layout: 'side',
      tint: colors.surface,
      isHighlighted: true,
      picture: <Slice crumb={WELL_PROOFED} y={106} />,
    },
    { layout: 'side', tint: colors.premiumMuted, picture: <Slice crumb={OVERPROOFED} y={60} /> },
    { layout: 'side', tint: colors.timerMuted, picture: <Slice crumb={TRAPPED_AIR} y={99} /> },
    { layout: 'tip' },
  ],
  thumbnail: (
    <Group scale={1.15}>
      <Slice crumb={WELL_PROOFED} y={108} />
    </Group>
  ),
};
