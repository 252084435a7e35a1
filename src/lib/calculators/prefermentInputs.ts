import { calculateBakersPct, calculateFormula } from '../formula';
import type { Dough } from './ingredientEdits';
import { findPreferment, type PrefermentTarget } from './preferment';

export const PREFERMENT_STYLES = ['poolish', 'biga', 'levain'] as const;
export type PrefermentStyle = (typeof PREFERMENT_STYLES)[number];

export const PREFERMENT_PRESETS: Record<PrefermentStyle, PrefermentTarget> = {
  poolish: { flourPct: 30, hydrationPct: 100 },
  biga: { flourPct: 40, hydrationPct: 50 },
  levain: { flourPct: 15, hydrationPct: 100 },
};

export const PREFERMENT_DURATION_MIN: Record<PrefermentStyle, number> = {
  poolish: 720,
  biga: 960,
  levain: 720,
};

const MAX_BIGA_HYDRATION_PCT = 75;

export interface PrefermentInputs extends Partial<PrefermentTarget> {
  style: PrefermentStyle;
  /** The dough's flour and water, which apply while no recipe is loaded. */
  flourGrams?: number;
  waterGrams?: number;
}

export const DEFAULT_PREFERMENT_INPUTS: PrefermentInputs = {
  style: 'poolish',
  ...PREFERMENT_PRESETS.poolish,
  flourGrams: 1000,
  waterGrams: 700,
};

/** Returns the inputs that describe the dough's own preferment, or the defaults if it has none. */
export function createPrefermentInputs(dough: Dough): PrefermentInputs {
  const rows = findPreferment(dough)?.ingredients ?? [];
  const { totalFlourGrams, hydrationPct } = calculateFormula(rows);
  if (hydrationPct === undefined) return DEFAULT_PREFERMENT_INPUTS;

  const yeastedStyle = hydrationPct > MAX_BIGA_HYDRATION_PCT ? 'poolish' : 'biga';
  return {
    ...DEFAULT_PREFERMENT_INPUTS,
    style: rows.some((row) => row.role === 'starter') ? 'levain' : yeastedStyle,
    flourPct: calculateBakersPct(
      totalFlourGrams,
      calculateFormula(dough.ingredients).totalFlourGrams,
    ),
    hydrationPct,
  };
}
