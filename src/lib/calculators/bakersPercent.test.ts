import { calculateFormula } from '../formula';
import { calculateBakersPercent, switchEntryMode } from './bakersPercent';
import { DEFAULT_BAKERS_PERCENT_INPUTS } from './formulaRows';

/** `amounts` are those of flour, water, starter and salt. */
function buildInputs(amounts, overrides = {}) {
  const rows = DEFAULT_BAKERS_PERCENT_INPUTS.rows.map((row, index) => ({
    ...row,
    amount: amounts[index],
  }));
  return { ...DEFAULT_BAKERS_PERCENT_INPUTS, rows, ...overrides };
}

function buildPercentInputs(overrides = {}) {
  return buildInputs([100, 70, 20, 2], { entryMode: 'percent', batchGrams: 1000, ...overrides });
}

function calculateGrams(inputs) {
  return calculateBakersPercent(inputs).ingredients.map((row) => row.grams);
}

describe('weight entry', () => {
  it.each([
    [false, 1000],
    [true, 900],
  ])('with isAddedFlourBasis %s takes %d g as the basis', (isAddedFlourBasis, expectedGrams) => {
    const inputs = buildInputs([900, 600, 200, 20], { isAddedFlourBasis });
    expect(calculateBakersPercent(inputs).flourGrams).toBe(expectedGrams);
  });

  it('ignores a row without a name and an amount', () => {
    const inputs = buildInputs([900, 600, 200, 20]);
    inputs.rows.push({ id: 'new', name: '', role: 'other' });
    expect(calculateGrams(inputs)).toEqual([900, 600, 200, 20]);
  });

  it.each([
    ['incomplete', [900, undefined, 200, 20]],
    ['noFlour', [0, 600, 0, 20]],
  ])('reports %s', (error, amounts) => {
    expect(calculateBakersPercent(buildInputs(amounts))).toEqual({ error });
  });
});

describe('percent entry', () => {
  it("subtracts the starter's flour from the main flour", () => {
    expect(calculateGrams(buildPercentInputs())).toEqual([900, 700, 200, 20]);
  });

  it('takes percentages of the added flour', () => {
    expect(calculateGrams(buildPercentInputs({ isAddedFlourBasis: true }))).toEqual([
      1000, 700, 200, 20,
    ]);
  });

  it.each([false, true])(
    'reaches a dough weight with isAddedFlourBasis %s',
    (isAddedFlourBasis) => {
      const { ingredients } = calculateBakersPercent(
        buildPercentInputs({ batchBasis: 'dough', isAddedFlourBasis }),
      );
      expect(calculateFormula(ingredients).totalGrams).toBeCloseTo(1000);
    },
  );

  it.each([
    ['incomplete', { batchGrams: undefined }],
    ['noFlour', { rows: [] }],
    ['noFlourLeft', { rows: buildInputs([100, 70, 220, 2]).rows }],
  ])('reports %s', (error, overrides) => {
    expect(calculateBakersPercent(buildPercentInputs(overrides))).toEqual({ error });
  });
});

describe('switchEntryMode', () => {
  it('converts weights to percentages and leaves a blank amount blank', () => {
    const { rows } = switchEntryMode(buildInputs([450, 300, 100, undefined]), 'percent');
    expect(rows.map((row) => row.amount)).toEqual([90, 60, 20, undefined]);
  });

  it.each([{ batchBasis: 'flour' }, { batchBasis: 'dough' }, { isAddedFlourBasis: true }])(
    'keeps the weights through a round trip with %o',
    (overrides) => {
      const percentInputs = switchEntryMode(
        buildInputs([437, 311, 93, 12.5], overrides),
        'percent',
      );
      expect(calculateGrams(switchEntryMode(percentInputs, 'weight'))).toEqual([
        437, 311, 93, 12.5,
      ]);
    },
  );

  it('is undefined without flour', () => {
    expect(switchEntryMode(buildInputs([0, 600, 0, 20]), 'percent')).toBeUndefined();
  });
});
