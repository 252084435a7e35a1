import { renderProductionDocument } from '@/features/production/productionDocument';
import { renderRecipeDocument } from '@/features/recipeDetail/recipeDocument';
import { calculateProduction } from '@/lib/production/production';
import { NOW } from '@test/clock';
import { buildIngredient, buildRecipe, buildStage, BULK_STAGE } from '@test/factories';
import {
  buildOrderLine,
  buildProductionSheet,
  LEVAIN_LOAF,
  WHITE_LOAF,
} from '@test/productionFactories';
import { createTestFormatter } from '@test/testFormatter';

const MARKUP = '<i>"Rye" & oat</i>';
const ESCAPED_MARKUP = '&lt;i&gt;&quot;Rye&quot; &amp; oat&lt;/i&gt;';

/** Has MARKUP in every text field. */
const MARKUP_RECIPE = buildRecipe({
  id: WHITE_LOAF.id,
  name: MARKUP,
  yieldNote: MARKUP,
  equipment: MARKUP,
  ingredients: [
    buildIngredient(MARKUP, 100, 'starter', { stageId: 'levain' }),
    buildIngredient(MARKUP, 500, 'flour'),
    buildIngredient(MARKUP, 20, 'other', { isExcludedFromDough: true }),
  ],
  stages: [
    buildStage(MARKUP, 120, {
      id: 'levain',
      kind: 'preferment',
      instructions: MARKUP,
      reminderIntervalMin: 30,
      reminderLabel: MARKUP,
    }),
  ],
});

const formatter = createTestFormatter();

function getBodyText(markup) {
  return markup
    .slice(markup.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

describe('renderRecipeDocument', () => {
  it("escapes the baker's text", () => {
    const markup = renderRecipeDocument(formatter, MARKUP_RECIPE, 1);
    expect(markup).not.toContain('<i>');
    expect(markup).toContain(`<h1>${ESCAPED_MARKUP}</h1>`);
  });

  it('scales the weights and keeps the percentages', () => {
    const text = getBodyText(renderRecipeDocument(formatter, WHITE_LOAF, 2));
    expect(text).toContain('Flour 100% 2,000 g Water 70% 1,400 g Salt 2% 40 g');
  });

  it('lists a preferment as an ingredient of the final dough', () => {
    const text = getBodyText(renderRecipeDocument(formatter, LEVAIN_LOAF, 1));
    expect(text).toMatch(/Final dough .* Levain 35\.3% 210 g/);
  });

  it("prints a stage's reminders", () => {
    const recipe = buildRecipe({ stages: [BULK_STAGE] });
    expect(getBodyText(renderRecipeDocument(formatter, recipe, 1))).toContain(
      'Fold every 30 min, 3 times',
    );
  });

  it('uses the unit settings', () => {
    const recipe = buildRecipe({
      stages: [buildStage('Bake', 40, { instructions: 'At {tempC:230}' })],
    });
    const imperialFormatter = createTestFormatter({ weightUnit: 'oz', tempUnit: 'F' });
    expect(getBodyText(renderRecipeDocument(imperialFormatter, recipe, 1))).toMatch(
      /35\.27 oz .* At 450 °F/,
    );
  });

  it('prints no percentages for a recipe without flour', () => {
    const recipe = buildRecipe({ ingredients: [buildIngredient('Water', 700, 'water')] });
    expect(getBodyText(renderRecipeDocument(formatter, recipe, 1))).toContain('Water 700 g');
  });
});

describe('renderProductionDocument', () => {
  function renderSheet(overrides, recipes) {
    const sheet = buildProductionSheet(overrides);
    return renderProductionDocument(formatter, sheet, calculateProduction(sheet, recipes), NOW);
  }

  it("escapes the baker's text", () => {
    const lines = [buildOrderLine(), buildOrderLine({ recipeId: 'deleted', recipeName: MARKUP })];
    const markup = renderSheet({ name: MARKUP, lines }, [MARKUP_RECIPE]);
    expect(markup).not.toContain('<i>');
    expect(markup).toContain(`<h1>${ESCAPED_MARKUP}</h1>`);
  });

  it.each([
    ['the build for all batches', 'Starter 50 g Flour 500 g Water 500 g Total 1,050 g'],
    ['the weights of one batch', 'Flour 1,225 g Water 750 g Levain 525 g'],
    ['the division', 'Batch 1 Keep 500 g for batch 2 2 × 1,000 g'],
    ['the ingredient totals', 'Flour 2,950 g Water 2,000 g'],
  ])('prints %s', (_description, expectedText) => {
    const lines = [buildOrderLine({ recipeId: LEVAIN_LOAF.id, pieceCount: 5, pieceGrams: 1000 })];
    const markup = renderSheet({ lines, mixerCapacityGrams: 3000 }, [LEVAIN_LOAF]);
    expect(getBodyText(markup)).toContain(expectedText);
  });

  it('names the orders that it omits', () => {
    const lines = [buildOrderLine(), buildOrderLine({ recipeId: 'deleted', recipeName: 'Rye' })];
    expect(getBodyText(renderSheet({ lines }, [WHITE_LOAF]))).toContain(
      'Left out of this sheet Rye · 24 × 900 g · Recipe deleted',
    );
  });
});
