import { calculateFormula } from '../../formula';
import { parseRecipeText } from '../parseRecipeText';

const LEVAIN = 'Levain\n20 g starter\n100 g flour\n100 g water';
const DOUGH_ROWS = '900 g flour\n650 g water\n20 g salt';
const DOUGH_GRAMS = 1570;
const LEVAIN_GRAMS = 220;

function getTotalGrams(text) {
  return calculateFormula(parseRecipeText(text).ingredients).totalGrams;
}

function getLastRow(text) {
  return parseRecipeText(text).ingredients.at(-1);
}

describe('a built levain', () => {
  it.each([
    ['by its weight', `${LEVAIN}\nDough\n220 g levain\n${DOUGH_ROWS}`],
    ['by a rounded weight', `${LEVAIN}\nDough\n215 g ripe starter\n${DOUGH_ROWS}`],
    ['without a weight', `${LEVAIN}\nFinal dough\nAll of the levain\n${DOUGH_ROWS}`],
    ['by its bare name', `${LEVAIN}\nDough\nLevain\n${DOUGH_ROWS}`],
    ['before it is listed', `Dough:\n220 g levain\n${DOUGH_ROWS}\n${LEVAIN}`],
    ['after a blank line', `${LEVAIN}\n\n220 g levain\n${DOUGH_ROWS}`],
    ['after a step', `${LEVAIN}\nLeave overnight.\n220 g levain\n${DOUGH_ROWS}`],
    [
      'under another heading',
      `Loaf\n${LEVAIN.replace('Levain', 'Friday:')}\nSaturday:\n220 g starter\n${DOUGH_ROWS}`,
    ],
  ])('counts once when the dough names it %s', (_, text) => {
    expect(getTotalGrams(text)).toBe(DOUGH_GRAMS + LEVAIN_GRAMS);
  });

  it('is scaled down and marked when the dough takes part of it', () => {
    const [seed] = parseRecipeText(`${LEVAIN}\nDough\n110 g levain\n${DOUGH_ROWS}`).ingredients;
    expect(seed).toMatchObject({ grams: 10, review: { reason: 'scaledBuild' } });
  });

  it('leaves a larger starter row in the dough, marked', () => {
    expect(getLastRow(`${LEVAIN}\nDough\n${DOUGH_ROWS}\n400 g starter`).review.reason).toBe(
      'possibleRepeat',
    );
  });
});

it('keeps a starter beside a yeasted poolish', () => {
  const text = `Poolish\n100 g flour\n100 g water\nDough\n${DOUGH_ROWS}\n50 g starter`;
  expect(getTotalGrams(text)).toBe(DOUGH_GRAMS + 250);
});

it('counts a soaker once', () => {
  const text = `Soaker\n50 g oats\n50 g water\nDough\n${DOUGH_ROWS}\n100 g soaker`;
  expect(getTotalGrams(text)).toBe(DOUGH_GRAMS + 100);
});

it.each([
  ['a total row', `${DOUGH_ROWS}\nTotal dough weight: 1570 g`],
  ['a trailing total', `${DOUGH_ROWS}\n1570 g in total`],
  ['a flour total', `${DOUGH_ROWS}\nTotal flour: 900 g`],
  ['a portion weight', `${DOUGH_ROWS}\nBall weight: 250 g`],
  ['a percentage summary', `Salt 2%\n${DOUGH_ROWS}`],
  ['an overall formula', `Total formula\n${DOUGH_ROWS}\nFinal dough\n${DOUGH_ROWS}`],
  ['a build that the overall formula includes', `Total formula\n${DOUGH_ROWS}\n${LEVAIN}`],
  ['a second batch size', `${DOUGH_ROWS}\nHalf batch:\n450 g flour\n325 g water\n10 g salt`],
  ['a list that is printed twice', `${DOUGH_ROWS}\nPrint this recipe!\n${DOUGH_ROWS}`],
  ['amounts in a step', `${DOUGH_ROWS}\nMix 900 g flour with 600 g water.`],
  [
    'rows under a method heading',
    `${DOUGH_ROWS}\nMethod\nCombine:\n900 g flour\n600 g water\n50 g ice`,
  ],
  ['rows after a step', `${DOUGH_ROWS}\nCombine these first.\n900 g flour\n650 g water`],
  [
    'a paragraph that starts with an amount',
    `${DOUGH_ROWS}\n\n450 g Mehl mit dem Wasser zu einem glatten Teig verkneten.`,
  ],
  [
    'an amount in the introduction',
    `One bag of flour (1 kg) is enough for this recipe.\n${DOUGH_ROWS}`,
  ],
  ['an unknown amount in the introduction', `Capacity: 2 litres\nIngredients\n${DOUGH_ROWS}`],
  ['nutrition facts', `${DOUGH_ROWS}\nNutrition: per slice\nSugar 1 g\nSalt 0.8 g`],
  ['a topping', `${DOUGH_ROWS}\nFor the topping\n100 g chorizo\n100 g cheese\n1 tsp salt`],
])('does not count %s', (_, text) => {
  expect(getTotalGrams(text)).toBe(DOUGH_GRAMS);
});

it('bases percentages on the stated flour', () => {
  expect(getLastRow('500 g flour\n70% water').grams).toBe(350);
});

it('reads the ingredients of a recipe without a list from its sentences', () => {
  expect(getTotalGrams('Mix 500 g flour with 350 g warm water and 2 tsp salt.')).toBe(862);
});

it.each([
  ['salt that only a step names', '500 g flour\n350 g water\nThen add 10 g salt.', 'foundInMethod'],
  ['a new row after a step', `${DOUGH_ROWS}\n5 g yeast\nMix well.\n50 g butter`, 'foundInMethod'],
  [
    'a row under an unknown heading',
    `${DOUGH_ROWS}\nGarlic swirl:\n50 g butter`,
    'doughMembership',
  ],
  ['salt above 4%', '500 g flour\n350 g water\n100 g salt', 'outlier'],
  ['water above 115%', '500 g flour\n3500 g water', 'outlier'],
  ['water below 42%', '5000 g flour\n350 g water', 'outlier'],
  ['a row heavier than the flour', `${DOUGH_ROWS}\n950 g yeast`, 'outlier'],
  ['an ambiguous separator in a minor row', '1.125 g yeast', 'outlier'],
  ['most of the flour outside the dough', `${DOUGH_ROWS}\nTopping\n500 g flour`, 'outlier'],
])('marks %s', (_, text, expectedReason) => {
  expect(getLastRow(text).review.reason).toBe(expectedReason);
});
