import { createProductionSheet } from '@/commands/productionSheets';

import { NOW } from './clock';
import { buildIngredient, buildRecipe, buildStage } from './factories';

export const WHITE_LOAF = buildRecipe({ id: 'white-loaf' });

/** 1,000 g of dough, 210 g of it a levain, and a topping. */
export const LEVAIN_LOAF = buildRecipe({
  id: 'levain-loaf',
  name: 'Levain loaf',
  ingredients: [
    buildIngredient('Starter', 10, 'starter', { stageId: 'levain' }),
    buildIngredient('Flour', 100, 'flour', { id: 'levain-flour', stageId: 'levain' }),
    buildIngredient('Water', 100, 'water', { id: 'levain-water', stageId: 'levain' }),
    buildIngredient('Flour', 490, 'flour'),
    buildIngredient('Water', 300, 'water'),
    buildIngredient('Sesame', 30, 'other', { isExcludedFromDough: true }),
  ],
  stages: [buildStage('Levain', 720, { kind: 'preferment' }), buildStage('Mix', 0)],
});

/** 24 × 900 g of WHITE_LOAF. */
export function buildOrderLine(overrides = {}) {
  return {
    id: 'loaves',
    recipeId: WHITE_LOAF.id,
    recipeName: WHITE_LOAF.name,
    pieceCount: 24,
    pieceGrams: 900,
    ...overrides,
  };
}

/** One order line, without loss or a mixer capacity. */
export function buildProductionSheet(overrides = {}) {
  return {
    id: 'market',
    name: 'Market',
    lossPct: 0,
    lines: [buildOrderLine()],
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

/** Stores a sheet and returns its id. */
export function seedProductionSheet(services, overrides = {}) {
  return createProductionSheet(services, buildProductionSheet(overrides));
}
