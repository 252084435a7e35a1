import { parseIngredientRow } from './ingredientLine';

it.each([
  ['0,5 g yeast', 0.5],
  ['1.500g Mehl', 1500],
  ['1 000 g farine T65', 1000],
  ['1.000,5 g Mehl', 1000.5],
  ['1,250 kg de harina', 1250],
  ['1½ kg flour', 1500],
  ['1 kg 200 g flour', 1200],
  ['700g + 50g water', 750],
  ['2 x 7g yeast', 14],
  ['65 cl d’eau', 650],
  ['Farine T65 500 g', 500],
  ['Farina tipo 1 500 g', 500],
  ['Farina gr. 500', 500],
  ['00 flour 500 g', 500],
  ['Flour........500g', 500],
  ['1 500g bag of flour', 500],
  ['Water: 350g (70%)', 350],
  ['350g water 28C', 350],
  ['500g/1lb 2oz strong white flour', 500],
  ['500g 1lb flour', 500],
  ['1 cup or 120 g flour', 120],
  ['3 cups flour (about 375 g)', 375],
  ['227 g 82% fat butter', 227],
  ['100 g starter, fed 12 hours ago', 100],
  ['50 g butter, in 1 inch cubes', 50],
  ['10 g dry yeast, or 20 g fresh yeast', 10],
  ['500 g Mehl, 550 Weizenmehl', 500],
  ['Medio kilo de harina', 500],
  ['600 c.c. de agua', 600],
  ['750g h2o', 750],
  ['350 g water, ice cold (1.5 cups)', 350],
])('reads %j as a stated weight of %d g', (line, grams) => {
  expect(parseIngredientRow(line)).toMatchObject([{ grams, reason: undefined }]);
});

it.each([
  ['1-1/2 cups water', 340, 'volume'],
  ['1 c. à soupe de sel', 18, 'volume'],
  ['a pinch of salt', 0.4, 'volume'],
  ['200 ml milk', 200, 'volume'],
  ['100 ml olive oil', 85, 'volume'],
  ['1 cup chopped dates', 170, 'volume'],
  ['Eggs: 2', 100, 'count'],
  ['2 eggs (60 g each)', 100, 'count'],
  ['1/2 Würfel Hefe', 21, 'count'],
  ['340 to 360 grams of water', 350, 'range'],
  ['300-320 g / 11 oz flour', 310, 'range'],
  ['Salt 2%', 20, 'percent'],
  ['Flour 500', 500, 'missingUnit'],
  ['700 g water, plus 50 g for the salt', 750, 'multipleAmounts'],
  ['500 g flour, plus 50 g for dusting', 500, 'multipleAmounts'],
  ['100 g starter made from 50 g flour and 50 g water', 100, 'multipleAmounts'],
  ['Flour | 500 g | 1000 g', 500, 'multipleAmounts'],
  ['Flour | 490-570 (500) g | 250 g', 250, 'multipleAmounts'],
  ['Milk | 175 ml | 88 g', 88, 'multipleAmounts'],
  ['2 sachets yeast (14 g)', 14, 'multipleAmounts'],
  ['500 g flour: 450 g white + 50 g rye', 500, 'multipleAmounts'],
  ['350 g milk or water', 350, 'role'],
  ['500 g Caputo Nuvola', 500, 'role'],
  ['100 g lievito madre', 100, 'hydration'],
  ['Starter (80%) 100 g', 100, 'hydration'],
])('estimates %j as %d g for the reason %s', (line, grams, reason) => {
  expect(parseIngredientRow(line)).toMatchObject([{ grams, reason }]);
});

it.each([
  ['Roggenvollkornmehl', 'flour'],
  ['de farine de seigle', 'flour'],
  ['di farina di mandorle', 'other'],
  ['lauwarmes Leitungswasser', 'water'],
  ['di acqua', 'water'],
  ['de agua tibia', 'water'],
  ['rose water', 'other'],
  ['Meersalz', 'salt'],
  ['kosher salts', 'salt'],
  ['Sauerteig aus Roggenmehl', 'starter'],
  ['de masa madre', 'starter'],
  ['starter fed with rye flour', 'starter'],
  ['bubbly, active starter', 'starter'],
])('gives %j the role %s', (name, role) => {
  expect(parseIngredientRow(`100 g ${name}`)).toMatchObject([{ role, reason: undefined }]);
});

it.each([
  ['Rice flour for dusting: 10 g', true],
  ['20 g olive oil (for the pan)', true],
  ['30 g rice flour, for the proofing basket', true],
  ['1 Ei zum Bestreichen', true],
  ['500 g flour, plus extra for dusting', undefined],
])('sets isExcludedFromDough of %j to %s', (line, isExcludedFromDough) => {
  expect(parseIngredientRow(line)).toMatchObject([{ isExcludedFromDough }]);
});

it.each([
  ['Whole wheat: 150g (15%)', 'Whole wheat'],
  ['ca. 350 g de agua', 'Agua'],
  ['500 G BREAD FLOUR', 'Bread flour'],
  ['Water 350 g (warm)', 'Water (warm)'],
])('names %j %j', (line, name) => {
  expect(parseIngredientRow(line)).toMatchObject([{ name }]);
});

it('reads a hydration that follows its label', () => {
  expect(parseIngredientRow('100 g biga (hydration: 45%)')).toMatchObject([
    { hydrationPct: 45, reason: undefined },
  ]);
});

it.each([
  '500g flour, sifted, 350g water and 10g salt',
  '500g flour, 350 water, 10 salt',
  '500g flour 350g water 10g salt',
  '500g flour/350g water/10g salt',
  'Farina 0 500 g Acqua 350 g Sale fino 10 g',
])('splits the list %j', (line) => {
  expect(parseIngredientRow(line).map((row) => row.grams)).toEqual([500, 350, 10]);
});

it.each([
  'Salt to taste',
  '2 onions',
  '1 handful of walnuts',
  '500 g',
  '1.2.3 g salt',
  '1/0 g salt',
  '0 g salt',
  '2000 kg flour',
  'Add 50 g water',
  '10am - add 100 g starter',
  'Throw away 100 g of your starter',
])('returns no row for %j', (line) => {
  expect(parseIngredientRow(line)).toEqual([]);
});

it('returns no row for a list of more than 16 parts', () => {
  expect(parseIngredientRow('1 g salt, '.repeat(17))).toEqual([]);
});
