import * as fc from 'fast-check';

import cases from '@test/fixtures/recipeTextCases.json';

import { calculateFormula } from '../formula';
import { recipeContentSchema } from '../recipeSchema';
import { MAX_RECIPE_TEXT_LENGTH, parseRecipeText } from './parseRecipeText';

const ROWS = '500 g flour\n350 g water\n10 g salt';

describe('reference cases', () => {
  it.each(cases.ingredientLines)(
    'reads the ingredient $text',
    ({ text, isEstimate = false, ...expected }) => {
      const rows = parseRecipeText(text).ingredients.map((row) => ({
        ...row,
        isEstimate: row.review !== undefined,
      }));
      expect(rows).toMatchObject([
        { ...expected, grams: expect.closeTo(expected.grams, 0), isEstimate },
      ]);
    },
  );

  it.each(cases.durations)('reads the step $text', ({ text, ...expected }) => {
    expect(parseRecipeText(text).stages).toMatchObject([expected]);
  });

  it.each(cases.recipes)('$description', ({ text, totalGrams, hydrationPct }) => {
    expect(calculateFormula(parseRecipeText(text).ingredients)).toMatchObject({
      totalGrams,
      hydrationPct,
    });
  });
});

it.each([
  [
    'Markdown',
    '## Ingredients\n- [ ] **500 g** [flour](https://example.com)\n* 350 g _water_\n1. 10 g salt<br>',
  ],
  ['emoji and no-break spaces', '\ufeff🌾 500\u00a0g flour\r💧 350\u202fg water\r🧂 10 g salt'],
  [
    'a Markdown table',
    '| Ingredient | Weight (g) |\n|---|---|\n| Flour | 500 |\n| Water | 350 |\n| Salt | 10 |',
  ],
  ['CSV', 'Ingredient,Grams,Percent\nFlour,500,100\nWater,"350,0",70\nSalt,10,2'],
  ['CSV with spaces', 'Ingredient, Grams, Percent\nFlour, 500, 100\nWater, 350, 70\nSalt, 10, 2'],
  ['decimal commas beside a tight comma', '0,5 kg Mehl,hell\n350 g Wasser\n10 g Salz'],
  ['a unit column', 'Zutat;Menge;Einheit\nMehl;0,5;kg\nWasser;350;ml\nSalz;10;g'],
  ['columns without a header', 'Flour   500\nWater   350\nSalt    10'],
  ['amounts above their names', '500 g\nflour\n350 g\nwater\n10 g\nsalt'],
  ['amounts below their names', 'Flour\n500 g\nWater\n350 g\nSalt\n10 g'],
  ['a labelled list', 'Dough: 500 g flour, 350 g water, 10 g salt'],
  ['capitals', 'FLOUR (500 G)\nWATER (350 G)\nSALT (10 G)'],
  ['a list below the equipment', `Equipment\nDutch oven\n${ROWS}`],
  ['a list with a subheading', `Loaf\n# Dough\n## Ingredients\n${ROWS}`],
])('reads the weights from %s', (_, text) => {
  expect(parseRecipeText(text).ingredients.map((row) => row.grams)).toEqual([500, 350, 10]);
});

it.each([
  ['# Pain au levain', 'Pain au levain'],
  ['WEEKEND LOAF', 'Weekend loaf'],
  ['layout: post\ntitle: "Tin loaf"', 'Tin loaf'],
  ['Gran’s rolls, 1962', 'Gran’s rolls, 1962'],
  ['Home Recipes Shop\n# Rye \\(dark\\)', 'Rye (dark)'],
  ['Ingredients', ''],
])('takes from %j the name %j', (header, expectedName) => {
  expect(parseRecipeText(`${header}\n${ROWS}`).name).toBe(expectedName);
});

it.each([
  ['Friday pizza', 'pizza'],
  ['Brioche', 'pastry'],
  ['Loaf\n100 g starter', 'sourdough'],
  ['Loaf', 'bread'],
])('infers from %j the category %s', (header, expectedCategory) => {
  expect(parseRecipeText(`${header}\n${ROWS}`).category).toBe(expectedCategory);
});

it('reads the yield', () => {
  expect(parseRecipeText(`Makes 2 loaves.\n${ROWS}`).yieldNote).toBe('2 loaves');
});

describe('unparsedLines', () => {
  it.each([
    'Seeds, for topping',
    'Zest of an orange',
    'For dusting: rice flour',
    'Prep time: 20 min',
  ])('keeps the list entry %j', (line) => {
    expect(parseRecipeText(`500 g flour\n${line}\n10 g salt`).unparsedLines).toEqual([line]);
  });

  it('keeps an amount that has no name', () => {
    expect(parseRecipeText(`Loaf\n860 g\n${ROWS}`).unparsedLines).toEqual(['860 g']);
  });

  it('keeps the address of a link', () => {
    expect(
      parseRecipeText(`Loaf\nSource: [Ada](https://example.com)\n${ROWS}`).unparsedLines,
    ).toEqual(['Source: Ada (https://example.com)']);
  });

  it('keeps notes with their subheadings', () => {
    const notes = ['Notes', 'In winter:', 'Let it rise 6 hours.'];
    expect(parseRecipeText([ROWS, ...notes].join('\n')).unparsedLines).toEqual(notes);
  });

  it('keeps the rows beyond the ingredient limit', () => {
    expect(parseRecipeText(`${'5 g flour\n'.repeat(100)}7 g salt`).unparsedLines).toEqual([
      '7 g salt',
    ]);
  });

  it('keeps the lines beyond the line limit', () => {
    expect(parseRecipeText(`${'Total 5 g\n'.repeat(2000)}7 g salt`).unparsedLines).toEqual([
      '7 g salt',
    ]);
  });

  it('keeps the steps beyond the stage limit', () => {
    expect(parseRecipeText(`${'Rest 5 min.\n'.repeat(50)}Bake 9 min.`).unparsedLines).toEqual([
      'Bake 9 min.',
    ]);
  });

  it('keeps instructions beyond the length limit', () => {
    const step = `Mix ${'very '.repeat(2100)}well.`;
    expect(parseRecipeText(step).unparsedLines).toEqual([step]);
  });
});

it('reads a step that mentions the ingredients as a step', () => {
  expect(
    parseRecipeText(`${ROWS}\n\nAlle Zutaten verkneten\n\nGuten Appetit`).stages,
  ).toMatchObject([{ instructions: 'Alle Zutaten verkneten\nGuten Appetit' }]);
});

it('refuses text over the length limit', () => {
  expect(() => parseRecipeText('a'.repeat(MAX_RECIPE_TEXT_LENGTH + 1))).toThrow(RangeError);
});

it.each(['1', ' ', '(', '[', '1 g ', '🍞'])('parses one line of %j at the length limit', (unit) => {
  expect(parseRecipeText(unit.repeat(MAX_RECIPE_TEXT_LENGTH / unit.length)).ingredients).toEqual(
    [],
  );
});

it('returns a draft within the recipe limits for any text', () => {
  const token = fc.oneof(
    fc.constantFrom(...'\n|\n|\n\n|\t| | | |,|.|:|(|)|/|-|+|%|½|0|e|x'.split('|')),
    fc.constantFrom(
      ' g ',
      ' kg ',
      ' cups ',
      ' h ',
      ' min ',
      'flour\n',
      'salt\n',
      'starter\n',
      '\nLevain:\n',
      '\nMethod\n',
      'fold every ',
      '% hydration',
    ),
    fc.nat(2000).map(String),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(token, { size: 'medium' }), (tokens) => {
      const draft = parseRecipeText(tokens.join(''));
      const stages = draft.stages.map((stage) => ({ ...stage, title: stage.title || 'Stage' }));
      recipeContentSchema.parse({ ...draft, name: draft.name || 'Recipe', stages });
    }),
    { numRuns: 1000 },
  );
});
