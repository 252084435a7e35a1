import type { Category, RecipeContent, StageKind } from '@/lib/recipe';
import type { Tone } from '@/theme/theme';
import type { IconName } from '@/ui/Icon';
import type { IllustrationName } from '@/ui/Illustration';

interface RecipeIllustration {
  name: IllustrationName;
  tone: Tone;
}

type NameRule = readonly [pattern: RegExp, illustrationName: IllustrationName];

export const CATEGORY_ILLUSTRATIONS: Record<Category, RecipeIllustration> = {
  bread: { name: 'baguette', tone: 'accent' },
  sourdough: { name: 'boule', tone: 'timer' },
  pizza: { name: 'pizza', tone: 'primary' },
  pastry: { name: 'croissant', tone: 'premium' },
  other: { name: 'bowl', tone: 'accent' },
};

const PIZZA_NAME_RULES: NameRule[] = [
  [/\b(detroit|teglia|sicilian|pan)\b/i, 'panPizza'],
  [/\b(new york|slice|sourdough)\b/i, 'pizzaSlice'],
];

/** The first match applies, so a shape outranks a grain: a rye bagel is a bagel. */
const BREAD_NAME_RULES: NameRule[] = [
  [/\bbagel/i, 'bagel'],
  [/\bbaguette/i, 'baguette'],
  [/\bbrioche/i, 'brioche'],
  [/\bciabatta/i, 'ciabatta'],
  [/\bcroissant/i, 'croissant'],
  [/\bfocaccia/i, 'focaccia'],
  [/\bpizza/i, 'pizza'],
  [/\b(sandwich|tin|pullman|shokupan)\b/i, 'tinLoaf'],
  [/\b(rye|pumpernickel)\b/i, 'ryeLoaf'],
  [/\b(seed|multigrain)/i, 'seededLoaf'],
  [/\b(boule|country|no.knead)\b/i, 'boule'],
];

/** Selects by the recipe's name, and otherwise by its category. A quick timer has no recipe. */
export function getRecipeIllustration(
  recipe: Pick<RecipeContent, 'name' | 'category'> | undefined,
): RecipeIllustration {
  if (!recipe) return CATEGORY_ILLUSTRATIONS.other;
  const { name: defaultName, tone } = CATEGORY_ILLUSTRATIONS[recipe.category];
  const rules = recipe.category === 'pizza' ? PIZZA_NAME_RULES : BREAD_NAME_RULES;
  const [, name = defaultName] = rules.find(([pattern]) => pattern.test(recipe.name)) ?? [];
  return { name, tone };
}

export const STAGE_ICONS: Record<StageKind, IconName> = {
  preferment: 'flask-outline',
  mix: 'water-outline',
  bulk: 'trending-up-outline',
  shape: 'hand-left-outline',
  proof: 'hourglass-outline',
  coldProof: 'snow-outline',
  bake: 'flame-outline',
  other: 'time-outline',
};
