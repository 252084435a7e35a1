// The fixed words of a shared recipe. Any install must be able to read them, so they are not translated.
import { findCatalogEntry } from '../../ingredientCatalog';
import type { Ingredient, IngredientRole, StageKind } from '../../recipe';

export const SEPARATOR = ' · ';
export const CATEGORY_LABEL = 'Category: ';
export const YIELD_LABEL = 'Makes: ';
export const DOUGH_TEMP_LABEL = 'Dough temperature: ';
export const EQUIPMENT_LABEL = 'You will need: ';
export const INGREDIENTS_HEADING = 'INGREDIENTS';
export const UNASSIGNED_HEADING = 'For the dough:';
export const METHOD_HEADING = 'METHOD';
export const EXCLUDED_DETAIL = 'not in the dough';
export const UNTIMED_DETAIL = 'no timer';
export const SIGNATURE = 'Shared from Loafwright';

export const STAGE_KIND_DETAILS: Record<StageKind, string> = {
  preferment: 'preferment',
  mix: 'mix',
  bulk: 'bulk',
  shape: 'shape',
  proof: 'proof',
  coldProof: 'cold proof',
  bake: 'bake',
  other: '',
};

/** The role of a row whose line states none. */
export function getImpliedRole({
  name,
  isExcludedFromDough,
}: Pick<Ingredient, 'name' | 'isExcludedFromDough'>): IngredientRole {
  return isExcludedFromDough ? 'other' : (findCatalogEntry(name)?.role ?? 'other');
}
