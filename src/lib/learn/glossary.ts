import glossaryJson from '@/data/glossary.json';

import { getSearchTerms, normalizeSearchText } from '../search';

export interface GlossaryEntry {
  id: string;
  term: string;
  synonyms: string[];
  definition: string;
}

/** In alphabetical order. */
export const GLOSSARY: readonly GlossaryEntry[] = glossaryJson;

const SEARCH_INDEX = GLOSSARY.map((entry) => ({
  entry,
  term: normalizeSearchText(entry.term),
  names: [entry.term, ...entry.synonyms].map(normalizeSearchText),
  fullText: normalizeSearchText([entry.term, ...entry.synonyms, entry.definition].join(' ')),
}));

/** Returns the entries that contain every word of `query`, best match first. */
export function searchGlossary(query: string): GlossaryEntry[] {
  const words = getSearchTerms(query);
  const phrase = words.join(' ');

  function hasEveryWord(text: string): boolean {
    return words.every((word) => text.includes(word));
  }

  const matches = SEARCH_INDEX.filter(({ fullText }) => hasEveryWord(fullText));
  // A Set keeps each match at its first, and therefore best, rank.
  const rankedMatches = new Set([
    ...matches.filter(({ term }) => term === phrase),
    ...matches.filter(({ names }) => names.includes(phrase)),
    ...matches.filter(({ term }) => term.startsWith(phrase)),
    ...matches.filter(({ term }) => hasEveryWord(term)),
    ...matches.filter(({ names }) => names.some(hasEveryWord)),
    ...matches,
  ]);
  return [...rankedMatches].map(({ entry }) => entry);
}
