// Validates the bundled content against its schemas, baking practice and the server's media.
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { z } from 'zod';

import { calculateFormula } from '../formula';
import { FIRST_LOAF } from './firstLoaf';
import { GLOSSARY } from './glossary';
import { findGuidedRecipe, GUIDED_RECIPES, listGuidedRecipes } from './guidedRecipes';
import { findLesson, LESSONS } from './lessons';
import { findPack, PACKS } from './packs';

const LITERAL_WEIGHT = /\d\s?(g|grams?|kg|oz|lb|ml)\b/;
const LITERAL_TEMPERATURE = /°\s?[CF]\b|celsius|fahrenheit/i;
const MALFORMED_TOKEN = /\{(?!tempC:\d+\})/;

/** Water in milk, eggs and butter counts. */
const HYDRATION_PCT_RANGES = {
  bread: [60, 85],
  sourdough: [52, 90],
  pizza: [58, 85],
  pastry: [50, 70],
};

const textSchema = z.string().min(1);
const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

const packSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  topic: z.enum(['pizza', 'sourdough']),
  productId: textSchema,
  contentVersion: z.int().positive(),
  tagline: textSchema,
  description: textSchema,
});

const baseLessonSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  summary: textSchema,
  mediaKey: idSchema,
  contentVersion: z.int().positive(),
  packId: z.enum(PACKS.map((pack) => pack.id)).optional(),
  aspectRatio: z.number().positive(),
  sections: z.array(z.strictObject({ title: textSchema, text: textSchema })).min(3),
});

const lessonSchema = z.discriminatedUnion('kind', [
  baseLessonSchema.extend({ kind: z.literal('video'), durationSec: z.int().min(20).max(45) }),
  baseLessonSchema.extend({ kind: z.literal('infographic') }),
]);

const glossaryEntrySchema = z.strictObject({
  id: idSchema,
  term: textSchema,
  synonyms: z.array(textSchema),
  definition: textSchema,
});

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const manifest = readJson('server/media/manifest.json');

describe.each([
  ['packs.json', packSchema],
  ['lessons.json', lessonSchema],
  ['glossary.json', glossaryEntrySchema],
])('%s', (fileName, schema) => {
  const entries = readJson(`src/data/${fileName}`);

  it('matches its schema', () => {
    expect(z.array(schema).safeParse(entries).error).toBeUndefined();
  });

  it('has unique ids', () => {
    expect(new Set(entries.map((entry) => entry.id)).size).toBe(entries.length);
  });
});

describe('the catalog', () => {
  it.each([
    [undefined, { recipes: 8, videos: 4, infographics: 4 }],
    ['artisan-pizza', { recipes: 6, videos: 1, infographics: 2 }],
    ['sourdough-breads', { recipes: 6, videos: 1, infographics: 2 }],
  ])('gives packId %s the contents %j', (packId, expectedCounts) => {
    const lessons = LESSONS.filter((lesson) => lesson.packId === packId);
    expect({
      recipes: listGuidedRecipes(packId).length,
      videos: lessons.filter(({ kind }) => kind === 'video').length,
      infographics: lessons.filter(({ kind }) => kind === 'infographic').length,
    }).toEqual(expectedCounts);
  });

  it('lists every recipe file once', () => {
    expect(GUIDED_RECIPES.map(({ id }) => `${id}.json`).sort()).toEqual(
      readdirSync('src/data/recipes').sort(),
    );
  });

  it('suggests a free, easy first loaf', () => {
    expect(listGuidedRecipes()).toContain(findGuidedRecipe(FIRST_LOAF.id));
    expect(findGuidedRecipe(FIRST_LOAF.id).difficulty).toBe('easy');
  });

  it('has at least 80 glossary terms', () => {
    expect(GLOSSARY.length).toBeGreaterThanOrEqual(80);
  });

  it('sorts the glossary by term', () => {
    const terms = GLOSSARY.map((entry) => entry.term);
    expect(terms).toEqual([...terms].sort(new Intl.Collator('en').compare));
  });

  it('writes every temperature as a token', () => {
    const texts = [
      ...GUIDED_RECIPES.flatMap(({ stages }) => stages.map((stage) => stage.instructions)),
      ...LESSONS.flatMap(({ sections }) => sections.map((section) => section.text)),
      ...GLOSSARY.map((entry) => entry.definition),
    ];
    expect(
      texts.filter((text) => LITERAL_TEMPERATURE.test(text) || MALFORMED_TOKEN.test(text)),
    ).toEqual([]);
  });

  it("uses every media key in the server's manifest", () => {
    expect(LESSONS.map((lesson) => lesson.mediaKey).sort()).toEqual(Object.keys(manifest).sort());
  });
});

describe.each(GUIDED_RECIPES)('recipe $id', (recipe) => {
  const { ingredients, stages } = recipe;
  const { effectiveHydrationPct, saltPct } = calculateFormula(ingredients, stages);

  it('has no property that the schema drops', () => {
    expect(recipe).toEqual(readJson(`src/data/recipes/${recipe.id}.json`));
  });

  it('has a plausible hydration for its category', () => {
    const [minPct, maxPct] = HYDRATION_PCT_RANGES[recipe.category];
    expect(effectiveHydrationPct).toBeGreaterThanOrEqual(minPct);
    expect(effectiveHydrationPct).toBeLessThanOrEqual(maxPct);
  });

  it('has 1.7% to 3% salt', () => {
    expect(saltPct).toBeGreaterThanOrEqual(1.7);
    expect(saltPct).toBeLessThanOrEqual(3);
  });

  it('has unique ingredient and stage ids', () => {
    expect(new Set(ingredients.map(({ id }) => id)).size).toBe(ingredients.length);
    expect(new Set(stages.map(({ id }) => id)).size).toBe(stages.length);
  });

  it('assigns every ingredient to a stage', () => {
    const stageIds = stages.map(({ id }) => id);
    expect(ingredients.filter(({ stageId }) => !stageIds.includes(stageId))).toEqual([]);
  });

  it('has equipment and a reminder', () => {
    expect(recipe.equipment).toBeTruthy();
    expect(stages.some((stage) => stage.reminderIntervalMin < stage.durationMin)).toBe(true);
  });

  it('repeats no weight in its instructions', () => {
    expect(stages.filter(({ instructions }) => LITERAL_WEIGHT.test(instructions))).toEqual([]);
  });

  it('links only to free lessons and those of its own pack', () => {
    for (const lessonId of stages.flatMap((stage) => stage.lessonId ?? [])) {
      expect([undefined, recipe.sourcePackId]).toContain(findLesson(lessonId).packId);
    }
  });
});

describe.each(LESSONS)('lesson $id', ({ id, kind, mediaKey, packId }) => {
  it('has a media file and a thumbnail', () => {
    expect(existsSync(`server/media/${manifest[mediaKey].fileName}`)).toBe(true);
    expect(existsSync(`assets/lessons/${id}.png`)).toBe(true);
  });

  it('has the same type and product on the server', () => {
    expect(manifest[mediaKey]).toMatchObject({
      contentType: kind === 'video' ? 'video/mp4' : 'image/png',
      productId: findPack(packId)?.productId ?? null,
    });
  });
});

it.each(LESSONS.filter(({ kind }) => kind === 'infographic'))(
  'gives infographic $id the aspect ratio of its PNG header',
  ({ mediaKey, aspectRatio }) => {
    const png = readFileSync(`server/media/${manifest[mediaKey].fileName}`);
    expect(png.readUInt32BE(16) / png.readUInt32BE(20)).toBeCloseTo(aspectRatio, 3);
  },
);

it('uses British spelling in lesson text', () => {
  expect(JSON.stringify(LESSONS)).not.toMatch(/\b(center|color|flavor|gray|liter|mold|yogurt)/i);
});
