// Flattens what Learn shows into the rows of one virtualized list.
import { t } from '@/i18n/i18n';
import { GLOSSARY, type GlossaryEntry, searchGlossary } from '@/lib/learn/glossary';
import { type GuidedRecipe, listGuidedRecipes } from '@/lib/learn/guidedRecipes';
import { type Lesson, LESSONS } from '@/lib/learn/lessons';
import { PACKS } from '@/lib/learn/packs';

export const LEARN_FILTERS = ['all', 'recipes', 'videos', 'guides', 'glossary'] as const;
export type LearnFilter = (typeof LEARN_FILTERS)[number];

export type LearnRow = { key: string } & (
  | { type: 'heading'; title: string; targetFilter?: LearnFilter }
  | { type: 'lessons'; lessons: Lesson[] }
  | { type: 'packs' }
  | { type: 'recipe'; recipe: GuidedRecipe }
  | { type: 'term'; entry: GlossaryEntry }
);

const FEATURED_VIDEO_IDS = ['stretch-and-fold', 'feed-starter'];
const FEATURED_GUIDE_IDS = ['reading-the-crumb', 'poke-test'];
const FEATURED_TERM_IDS = ['autolyse', 'hydration'];
const FEATURED_RECIPE_COUNT = 4;

function buildHeadingRow(title: string, targetFilter?: LearnFilter): LearnRow {
  return { type: 'heading', key: `heading:${title}`, title, targetFilter };
}

function buildRecipeRow(recipe: GuidedRecipe): LearnRow {
  return { type: 'recipe', key: `recipe:${recipe.id}`, recipe };
}

function buildTermRow(entry: GlossaryEntry): LearnRow {
  return { type: 'term', key: `term:${entry.id}`, entry };
}

/** Puts two lessons in each row. */
function buildLessonRows(isIncluded: (lesson: Lesson) => boolean): LearnRow[] {
  const lessons = LESSONS.filter(isIncluded);
  return lessons.flatMap(({ id }, index) =>
    index % 2 === 0
      ? { type: 'lessons', key: `lessons:${id}`, lessons: lessons.slice(index, index + 2) }
      : [],
  );
}

function buildOverviewRows(): LearnRow[] {
  return [
    ...buildLessonRows(({ id }) => FEATURED_VIDEO_IDS.includes(id)),
    buildHeadingRow(t('learn.packs')),
    { type: 'packs', key: 'packs' },
    buildHeadingRow(t('learn.recipe.section'), 'recipes'),
    ...listGuidedRecipes().slice(0, FEATURED_RECIPE_COUNT).map(buildRecipeRow),
    buildHeadingRow(t('learn.filters.guides'), 'guides'),
    ...buildLessonRows(({ id }) => FEATURED_GUIDE_IDS.includes(id)),
    buildHeadingRow(t('learn.filters.glossary'), 'glossary'),
    ...GLOSSARY.filter(({ id }) => FEATURED_TERM_IDS.includes(id)).map(buildTermRow),
  ];
}

function buildRecipeRows(): LearnRow[] {
  return [
    buildHeadingRow(t('learn.free')),
    ...listGuidedRecipes().map(buildRecipeRow),
    ...PACKS.flatMap((pack) => [
      buildHeadingRow(pack.title),
      ...listGuidedRecipes(pack.id).map(buildRecipeRow),
    ]),
  ];
}

/** `searchText` applies only to the glossary. */
export function buildLearnRows(filter: LearnFilter, searchText: string): LearnRow[] {
  switch (filter) {
    case 'all':
      return buildOverviewRows();
    case 'recipes':
      return buildRecipeRows();
    case 'videos':
      return buildLessonRows(({ kind }) => kind === 'video');
    case 'guides':
      return buildLessonRows(({ kind }) => kind === 'infographic');
    case 'glossary':
      return searchGlossary(searchText).map(buildTermRow);
  }
}
