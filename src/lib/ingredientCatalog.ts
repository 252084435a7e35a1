// Looks up the bundled ingredient catalog by name.
import { z } from 'zod';

import catalogJson from '@/data/ingredients.json';

import { INGREDIENT_ROLES } from './recipe';
import { normalizeWords } from './recipeImport/text/words';

const catalogEntrySchema = z.object({
  name: z.string(),
  aliases: z.array(z.string()).default([]),
  /** Endings of German compounds: "mehl" matches "Roggenvollkornmehl". */
  suffixes: z.array(z.string()).default([]),
  role: z.enum(INGREDIENT_ROLES),
  hydrationPct: z.number().optional(),
  waterContentPct: z.number().optional(),
  gramsPerCup: z.number().optional(),
  gramsPerPiece: z.number().optional(),
  gramsPerPacket: z.number().optional(),
  isUsuallyTopping: z.boolean().optional(),
});

export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

export const INGREDIENT_CATALOG: readonly CatalogEntry[] = z
  .array(catalogEntrySchema)
  .parse(catalogJson);

/** Surrounds each word with single spaces, so that a substring match is a whole-word match. */
function padWords(text: string): string {
  return ` ${normalizeWords(text)} `;
}

const PHRASES = [
  ...INGREDIENT_CATALOG.map((entry) => ({ entry, phrase: padWords(entry.name) })),
  ...INGREDIENT_CATALOG.flatMap((entry) =>
    entry.aliases.map((alias) => ({ entry, phrase: padWords(alias) })),
  ),
  ...INGREDIENT_CATALOG.flatMap((entry) =>
    entry.suffixes.map((suffix) => ({ entry, phrase: padWords(suffix).trimStart() })),
  ),
];

/**
 * Returns the entry whose name or alias ends last in `name`, preferring the longest, because the
 * last noun names the ingredient: "rye starter" is a starter.
 */
export function findCatalogEntry(name: string): CatalogEntry | undefined {
  // Text after a comma, a parenthesis or "for" is a remark: "water for the levain" is water.
  const words = padWords(name.replace(/(?:[,(]| for ).*/i, ''));
  return PHRASES.filter(({ phrase }) => words.includes(phrase))
    .map(({ entry, phrase }) => ({
      entry,
      phrase,
      endIndex: words.lastIndexOf(phrase) + phrase.length,
    }))
    .sort(
      (first, second) =>
        second.endIndex - first.endIndex || second.phrase.length - first.phrase.length,
    )[0]?.entry;
}

/** Returns the entries in which a word starts with `query`, names before aliases. */
export function suggestCatalogEntries(query: string, maxCount: number): CatalogEntry[] {
  const words = padWords(query);
  if (words.trim() === '') return [];
  const entries = PHRASES.filter(({ phrase }) => phrase.includes(words.trimEnd())).map(
    ({ entry }) => entry,
  );
  return [...new Set(entries)].filter((entry) => padWords(entry.name) !== words).slice(0, maxCount);
}
