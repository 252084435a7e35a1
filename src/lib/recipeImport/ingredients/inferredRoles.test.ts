import { parseRecipeText } from '../parseRecipeText';

function getFirstRow(text) {
  return parseRecipeText(text).ingredients[0];
}

it('reads the heaviest unknown row as flour when there is more water than flour', () => {
  expect(getFirstRow('500 g Caputo Nuvola\n400 g chorizo\n350 g water')).toMatchObject({
    role: 'flour',
    review: { reason: 'role' },
  });
});

it('leaves an unknown row alone when there is enough flour', () => {
  expect(getFirstRow('400 g chorizo\n500 g flour\n350 g water').role).toBe('other');
});

it.each(['200 g mozzarella', '5 g coarse salt'])('excludes %j from a salted dough', (line) => {
  expect(getFirstRow(`${line}\n500 g flour\n10 g salt`)).toMatchObject({
    isExcludedFromDough: true,
    review: { reason: 'doughMembership' },
  });
});

it('keeps coarse salt in a dough that has no other salt', () => {
  expect(getFirstRow('10 g coarse salt\n500 g flour').isExcludedFromDough).toBeUndefined();
});
