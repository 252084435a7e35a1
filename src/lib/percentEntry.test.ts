import { calculateGramsFromPercents, findMainFlourIndex } from './percentEntry';

const poolishStages = [{ id: 'poolish', kind: 'preferment' }];

it('gives the main flour what the starter leaves', () => {
  const rows = [
    { role: 'flour', bakersPct: 0 },
    { role: 'water', bakersPct: 65 },
    { role: 'starter', bakersPct: 20 },
    { role: 'salt', bakersPct: 2 },
  ];
  expect(calculateGramsFromPercents(rows, 1000).map((row) => row.grams)).toEqual([
    900, 650, 200, 20,
  ]);
});

it('returns a negative remainder when the other flours exceed 100%', () => {
  const rows = [
    { role: 'flour', bakersPct: 0 },
    { role: 'flour', bakersPct: 110 },
  ];
  expect(calculateGramsFromPercents(rows, 1000)[0].grams).toBe(-100);
});

it('takes the main flour from the final mix', () => {
  expect(
    findMainFlourIndex([{ role: 'flour', stageId: 'poolish' }, { role: 'flour' }], poolishStages),
  ).toBe(1);
});

it('takes the main flour from the preferment when all flour is prefermented', () => {
  expect(
    findMainFlourIndex([{ role: 'water' }, { role: 'flour', stageId: 'poolish' }], poolishStages),
  ).toBe(1);
});
