// Moves flour and water between a dough's final mix and its preferment. Totals never change.
import { calculateFormula, getFlourAndWater, groupIngredients } from '../formula';
import { removeFloatError, sumBy } from '../math';
import type { Ingredient, Stage } from '../recipe';
import { roundWeight } from '../roundWeight';
import { DEFAULT_SETTINGS } from '../settings';
import type { UnitSettings } from '../units';
import {
  adjustGrams,
  allocatePortions,
  appendIngredient,
  type Dough,
  getUnusedId,
  isNegligible,
  sortByWeightDescending,
} from './ingredientEdits';

export interface PrefermentTarget {
  /** The preferment's share of the total flour, including the flour of a starter inside it. */
  flourPct: number;
  hydrationPct: number;
}

/** The text and timing of the stages and rows that a split may have to create. */
export interface PrefermentTemplate {
  stage: Pick<Stage, 'title' | 'instructions' | 'durationMin'>;
  mixStage: Pick<Stage, 'title' | 'instructions'>;
  rowNames: Record<MovedRole, string>;
}

export type PrefermentError = 'noFlour' | 'flourShortage' | 'waterShortage' | 'belowStarter';
export type PrefermentSplit =
  { error: PrefermentError } | { error?: undefined; dough: Dough; stage: Stage };

const MOVED_ROLES = ['flour', 'water'] as const;
type MovedRole = (typeof MOVED_ROLES)[number];

interface Preferment {
  name: string;
  /** Undefined for a preferment that the recipe lists as one ingredient. */
  stage?: Stage;
  ingredients: Ingredient[];
}

/** Returns the first preferment stage that holds flour, else the first row of role `preferment`. */
export function findPreferment(dough: Dough): Preferment | undefined {
  const { preferments, finalMix } = groupIngredients(dough);
  const group = preferments.find(
    ({ ingredients }) => calculateFormula(ingredients).totalFlourGrams > 0,
  );
  if (group) return { ...group, name: group.stage.title };
  const row = finalMix.find(({ role }) => role === 'preferment');
  return row && { name: row.name, ingredients: [row] };
}

export function getPrefermentRows({ ingredients }: Dough, stage: Stage): Ingredient[] {
  return ingredients.filter((row) => row.stageId === stage.id && !row.isExcludedFromDough);
}

function getFinalMixRows(dough: Dough, role: MovedRole): Ingredient[] {
  return sortByWeightDescending(
    groupIngredients(dough).finalMix.filter((row) => row.role === role),
  );
}

/** Replaces a preferment that is one ingredient with its flour and water, weighed at `stage`. */
function expandPrefermentRow(
  dough: Dough,
  row: Ingredient,
  stage: Stage,
  { rowNames }: PrefermentTemplate,
): Ingredient[] {
  return MOVED_ROLES.reduce(
    (rows, role) =>
      appendIngredient(rows, {
        name: getFinalMixRows(dough, role)[0]?.name ?? rowNames[role],
        role,
        grams: removeFloatError(getFlourAndWater(row)[`${role}Grams`]),
        stageId: stage.id,
      }),
    dough.ingredients.filter(({ id }) => id !== row.id),
  );
}

function ensurePrefermentStage(
  dough: Dough,
  template: PrefermentTemplate,
): { dough: Dough; stage: Stage } {
  const existing = findPreferment(dough);
  if (existing?.stage) return { dough, stage: existing.stage };

  const stage: Stage = {
    ...template.stage,
    id: getUnusedId('preferment', dough.stages),
    kind: 'preferment',
    title: existing?.name ?? template.stage.title,
  };
  const stages = [stage, ...dough.stages];
  // Without a later stage, a bake would weigh the final mix together with the preferment.
  if (stages.every(({ kind }) => kind === 'preferment')) {
    stages.push({
      ...template.mixStage,
      id: getUnusedId('mix', stages),
      kind: 'mix',
      durationMin: 0,
    });
  }
  const row = existing?.ingredients[0];
  const ingredients = row ? expandPrefermentRow(dough, row, stage, template) : dough.ingredients;
  return { dough: { ingredients, stages }, stage };
}

/** Each portion joins the destination row of its name, so the blend of flours stays the same. */
function moveGrams(
  ingredients: Ingredient[],
  grams: number,
  sourceRows: Ingredient[],
  destination: { rows: Ingredient[]; stageId: string | undefined },
): Ingredient[] {
  function findMatchingRow({ name }: Ingredient): Ingredient | undefined {
    return destination.rows.find((row) => row.name === name);
  }
  const orderedRows = [
    ...sourceRows.filter((row) => findMatchingRow(row)),
    ...sourceRows.filter((row) => !findMatchingRow(row)),
  ];

  return allocatePortions(orderedRows, grams).reduce((rows, portion) => {
    const matchingRow = findMatchingRow(portion);
    const rowsWithPortion = matchingRow
      ? adjustGrams(rows, matchingRow.id, portion.grams)
      : appendIngredient(rows, { ...portion, stageId: destination.stageId });
    return adjustGrams(rowsWithPortion, portion.id, -portion.grams);
  }, ingredients);
}

/** Makes the preferment hold `targetGrams` of flour or of water, counting that of its starter. */
function resizePreferment(
  dough: Dough,
  stage: Stage,
  role: MovedRole,
  targetGrams: number,
  units: UnitSettings,
): PrefermentSplit {
  const prefermentRows = getPrefermentRows(dough, stage);
  const stageRows = prefermentRows.filter((row) => row.role === role);
  const finalRows = getFinalMixRows(dough, role);
  const currentGrams = sumBy(stageRows, (row) => row.grams);
  const availableGrams = currentGrams + sumBy(finalRows, (row) => row.grams);
  const starterGrams =
    sumBy(prefermentRows, (row) => getFlourAndWater(row)[`${role}Grams`]) - currentGrams;

  const requiredGrams = targetGrams - starterGrams;
  // These amounts are not rounded, which would leave a fraction of a gram on one side.
  const exactGrams = [currentGrams, availableGrams].find((grams) =>
    isNegligible(grams - requiredGrams),
  );
  if ((exactGrams ?? requiredGrams) < 0) return { error: 'belowStarter' };
  if ((exactGrams ?? requiredGrams) > availableGrams) return { error: `${role}Shortage` };

  const deltaGrams = (exactGrams ?? roundWeight(requiredGrams, units)) - currentGrams;
  const ingredients =
    deltaGrams > 0
      ? moveGrams(dough.ingredients, deltaGrams, finalRows, { rows: stageRows, stageId: stage.id })
      : moveGrams(dough.ingredients, -deltaGrams, stageRows, {
          rows: finalRows,
          stageId: finalRows[0]?.stageId,
        });
  return { dough: { ingredients, stages: dough.stages }, stage };
}

/** Resizes the dough's preferment to `target`, or gives it one. */
export function splitPreferment(
  original: Dough,
  { flourPct, hydrationPct }: PrefermentTarget,
  template: PrefermentTemplate,
  units: UnitSettings = DEFAULT_SETTINGS,
): PrefermentSplit {
  const flourGrams = (calculateFormula(original.ingredients).totalFlourGrams * flourPct) / 100;
  if (flourGrams === 0) return { error: 'noFlour' };

  const { dough, stage } = ensurePrefermentStage(original, template);
  const flourSplit = resizePreferment(dough, stage, 'flour', flourGrams, units);
  if (flourSplit.error) return flourSplit;
  const waterGrams = (flourGrams * hydrationPct) / 100;
  return resizePreferment(flourSplit.dough, stage, 'water', waterGrams, units);
}
