// The growth of a starter or a dough, as a percentage of its initial volume.
import { removeFloatError } from './math';

export const DOUBLED_RISE_PCT = 100;

/** Assumes a container with straight sides. A height below `baselineMm` counts as no rise. */
export function calculateRisePct(heightMm: number, baselineMm: number): number {
  return Math.max(0, removeFloatError(((heightMm - baselineMm) * 100) / baselineMm));
}
