import { readdirSync, readFileSync } from 'node:fs';

import { buildIngredient, buildRecipe, buildStage, BULK_STAGE } from '@test/factories';
import { createTestFormatter, GERMAN_LOCALE, normalizeSpaces } from '@test/testFormatter';

import { parseRecipeText } from '../parseRecipeText';
import { formatSharedText } from './formatSharedText';
import { parseSharedText } from './parseSharedText';

const RECIPE_DIRECTORY = 'src/data/recipes';
const BUNDLED_RECIPES = readdirSync(RECIPE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => JSON.parse(readFileSync(`${RECIPE_DIRECTORY}/${fileName}`, 'utf8')));
const SHARED_TEXT = formatSharedText(createTestFormatter(), buildRecipe({ stages: [BULK_STAGE] }));

/** Replaces ids by indexes and temperature tokens by their text, and drops links to lessons. */
function getSharedContent(
  formatter,
  { name, category, yieldNote, doughTempC, equipment, ingredients, stages },
) {
  return {
    details: { name, category, yieldNote, doughTempC, equipment },
    ingredients: ingredients.map(({ id, stageId, ...row }) => ({
      ...row,
      stageIndex: stages.findIndex((stage) => stage.id === stageId),
    })),
    stages: stages.map(({ id, lessonId, ...stage }) => ({
      ...stage,
      instructions: formatter.formatTemperatureTokens(stage.instructions),
    })),
  };
}

function expectRoundTrip(formatter, recipe) {
  const pastedRecipe = parseRecipeText(formatSharedText(formatter, recipe));
  expect(getSharedContent(formatter, pastedRecipe)).toEqual(getSharedContent(formatter, recipe));
}

describe.each([
  ['grams and °C', {}],
  ['ounces and °F', { weightUnit: 'oz', tempUnit: 'F' }],
  ['grams with a decimal comma', { locale: GERMAN_LOCALE }],
  ['ounces with a decimal comma', { locale: GERMAN_LOCALE, weightUnit: 'oz', tempUnit: 'F' }],
])('in %s', (_, options) => {
  const formatter = createTestFormatter(options);

  it.each(BUNDLED_RECIPES)('round-trips $name', (recipe) => {
    expectRoundTrip(formatter, recipe);
  });

  it('round-trips custom roles, extreme weights and unassigned rows', () => {
    const ingredients = [
      buildIngredient('Clint', 1.125, 'starter', { hydrationPct: 62.5, stageId: 'feed' }),
      buildIngredient('2 g blend (50%)', 999_999, 'flour'),
    ];
    expectRoundTrip(formatter, buildRecipe({ ingredients, stages: [buildStage('Feed', 0)] }));
  });
});

it('round-trips a recipe without stages', () => {
  expectRoundTrip(createTestFormatter(), buildRecipe());
});

it('round-trips instructions that contain a numbered list', () => {
  const stage = { ...BULK_STAGE, instructions: '1. Add 50 g water\n2. Wait 3 h' };
  expectRoundTrip(createTestFormatter(), buildRecipe({ stages: [stage] }));
});

it('writes plain text', () => {
  expect(SHARED_TEXT).toBe(`White loaf
Category: bread

INGREDIENTS
- 1000 g Flour
- 700 g Water
- 20 g Salt

METHOD

1. Bulk · 2 h · bulk
Reminder every 30 min

Shared from Loafwright`);
});

it('writes the grams after the ounces', () => {
  const text = formatSharedText(createTestFormatter({ weightUnit: 'oz' }), buildRecipe());
  expect(normalizeSpaces(text)).toContain('- 35.27 oz (1000 g) Flour');
});

it('keeps the message around a shared recipe', () => {
  const text = `Try this!\n${SHARED_TEXT}\nLove, Ada`.replaceAll('\n', ' \r\n');
  expect(parseSharedText(text)).toMatchObject({
    name: 'White loaf',
    unparsedLines: ['Try this!', 'Love, Ada'],
  });
});

it.each([
  ['an ingredient', '- 20 g Salt', '1 tbsp salt'],
  ['a stage heading', '1. Bulk · 2 h · bulk', 'Bulk for two hours'],
  ['a stage number', '1. Bulk', '2. Bulk'],
])('leaves the text to the general parser when %s was rewritten', (_, original, replacement) => {
  expect(parseSharedText(SHARED_TEXT.replace(original, replacement))).toBeUndefined();
});
