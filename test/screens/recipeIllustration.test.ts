import { getRecipeIllustration } from '@/components/recipeAppearance';

it.each([
  ['Rosemary focaccia', 'bread', 'focaccia'],
  ['Rye bagels', 'sourdough', 'bagel'],
  ['Detroit pizza', 'pizza', 'panPizza'],
  ['Rye crust', 'pizza', 'pizza'],
  ['Tartine loaf', 'sourdough', 'boule'],
])('illustrates "%s" in category %s with %s', (name, category, expectedName) => {
  expect(getRecipeIllustration({ name, category }).name).toBe(expectedName);
});
