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
    ['under a later "Ingredients" heading', `${LEVAIN}\nIngredients\n220 g levain\n${DOUGH_ROWS}`],
    ['in a row of the method', `${LEVAIN}\nDough\n${DOUGH_ROWS}\nMethod\n220 g levain`],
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

  it('is recognised without a heading when the dough takes part of it', () => {
    const text = `${LEVAIN.replace('Levain', 'Loaf')}\nSaturday:\n110 g starter\n${DOUGH_ROWS}`;
    expect(getTotalGrams(text)).toBe(DOUGH_GRAMS + 110);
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

it('counts each build of a two-stage levain once', () => {
  const firstBuild = 'Levain build 1\n10 g starter\n20 g flour\n20 g water';
  const secondBuild = 'Levain build 2\n50 g levain\n85 g flour\n85 g water';
  const text = `Loaf\n${firstBuild}\n${secondBuild}\nDough\n220 g levain\n${DOUGH_ROWS}`;
  expect(getTotalGrams(text)).toBe(DOUGH_GRAMS + LEVAIN_GRAMS);
});

it('keeps the only flour in the dough under a heading that names a topping', () => {
  expect(getTotalGrams(`Supper\nFlatbread with sauce\n${DOUGH_ROWS}`)).toBe(DOUGH_GRAMS);
});

it.each([
  ['Add the salt and another 25 g water.', 25],
  ['Mix in 625 g water. Add another 25 g water.', 0],
])('adds for the step %j %d g to the listed water', (step, addedGrams) => {
  expect(getTotalGrams(`${DOUGH_ROWS}\nMethod\n${step}`)).toBe(DOUGH_GRAMS + addedGrams);
});

it.each(['1½ cups/345 grams water', '1 1/2 cups (345 g) of water', '2 cups water (345 g)'])(
  'reads the weight of %j in a step',
  (phrase) => {
    expect(getLastRow(`430 g flour\nMethod\nAdd ${phrase} and stir.`).grams).toBe(345);
  },
);

it('does not mark a dough that is listed over two days', () => {
  const text = 'Loaf\nDay 1\n200 g flour\n200 g water\nDay 2\n400 g flour\n220 g water\n12 g salt';
  expect(parseRecipeText(text).ingredients.filter((row) => row.review)).toEqual([]);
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
  ['nutrition facts without a heading', `${DOUGH_ROWS}\nPer slice\nSugars 1 g\nSalt 0.8 g`],
  ['nutrition facts above the list', `Sugars\n1.5g\nSalt\n0.6g\nIngredients\n${DOUGH_ROWS}`],
  [
    'rows in the introduction',
    `Salt: 20 g is right\nWater: 650 g\nIngredients\n1x\n2x\n${DOUGH_ROWS}`,
  ],
  ['amounts in comments', `${DOUGH_ROWS}\nMethod\nBake.\n12 Comments\nMine:\n950 g flour`],
  [
    'an overall formula without a heading',
    `${DOUGH_ROWS}\nPoolish\n300 g flour\n300 g water\nFinal dough\n600 g flour\n350 g water\n20 g salt`,
  ],
  ['a percentage above an overall formula', `Whole wheat 10%\nTotal formula\n${DOUGH_ROWS}`],
  [
    'the sum of indented rows',
    '900 g flour\n  800 g bread flour\n  100 g rye\n650 g water\n20 g salt',
  ],
  ['an alternative on its own line', `${DOUGH_ROWS}\nor 25 g kosher salt`],
  ['an alternative below "or"', `${DOUGH_ROWS}\nOR\n25 g kosher salt`],
  ['a lye bath', `${DOUGH_ROWS}\nLye solution\n1000 g water\n40 g lye`],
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
  ['water without flour', '10 g salt\n350 g water', 'outlier'],
  [
    'a preferment in a table of several columns',
    'Flour | 1000 g | 700 g\nWater | 680 g | 380 g\nPoolish | | 600 g',
    'possibleRepeat',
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
