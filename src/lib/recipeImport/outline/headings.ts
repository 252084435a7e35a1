// Recognises the headings that divide a recipe.
import { findCatalogEntry } from '../../ingredientCatalog';
import { findActivity, hasInstructionVerb } from '../stages/activities';
import type { SourceLine } from '../text/sourceLines';
import {
  countWords,
  createWordPattern,
  findWord,
  hasWord,
  normalizeWords,
  removeParentheses,
  startsWithWord,
} from '../text/words';

export type GroupKind = 'preferment' | 'soaker' | 'dough' | 'excluded' | 'overall' | 'unknown';

export interface Heading {
  kind: GroupKind | 'ingredients' | 'method' | 'notes';
  title: string;
  /** True when markup, a colon, capitals or "For the" show that the line is a heading. */
  isExplicit: boolean;
  /** True for "Levain", false for "Pain au levain". */
  isKeywordOnly: boolean;
}

const MAX_HEADING_LENGTH = 120;
const MAX_HEADING_WORD_COUNT = 6;
const FOR_PREFIX =
  /^(?:for|to (?:make|feed|build)|für|pour|per|para) (?:(?:the|your|den|die|das|le|la|les|il|lo|el) |l['’])?/i;
/** Marks an unweighed ingredient, such as "Sesame seeds, for topping". */
const REMARK_OR_NUMBER = /[,\d]| (?:for|to|zum|für|pour|per|para) /i;

/** These start a heading whatever follows: "Zutaten für 2 Brote". */
const SECTION_START_WORDS = createWordPattern('notes|tips|ingredient[ei]?s?|zutaten');

/** These start a part of a web page whose amounts are not the recipe's: "212 comments". */
const PAGE_FOOTER_WORDS = createWordPattern(
  'nutrition\\w*|(?:amount )?per (?:serving|slice)|\\d+ (?:comments|reviews|responses)|leave a (?:reply|comment|review)',
  'nahrwerte',
  'valeurs nutritionnelles',
  'valori nutrizionali',
  'informacion nutricional',
);
/** "Levain build 1" or "Day 2". */
const NUMBERED_PART = /^\D*\b(?:build|stage|part|day|stufe|tag|jour|giorno|día) \d$/i;

const PREFERMENT_WORDS = createWordPattern(
  'levain|leaven|starter|poolish|biga|sponge|pre ?ferment|pate fermentee|old dough|rye sour',
  '(?:roggen|weizen|dinkel)?sauerteig(?:zutaten)?|vorteig(?:zutaten)?',
  'lievitino|lievito madre|preimpasto',
  'masa madre|prefermento',
);
const SOAKER_WORDS = createWordPattern(
  'soaker|scald|porridge|tangzhong|yudane|roux',
  '(?:quell|bruh|koch)stuck',
);
const FINAL_DOUGH_WORDS = createWordPattern('salt|dough|everything', 'salz', 'sel', 'sale', 'sal');

/** The first match wins. */
const HEADING_WORDS: [Heading['kind'], RegExp][] = [
  [
    'notes',
    createWordPattern(
      'notes?|tips?|variations?|nutrition|schedule|timeline|equipment|tools|storage|credits?|sources?|comments|substitutions',
      'tipps?|notizen|hinweise?|varianten?',
      'astuces?|conseils?|variantes',
      'consigli',
      'notas|consejos',
    ),
  ],
  [
    'overall',
    createWordPattern(
      '(?:total|overall) (?:formula|ingredients)|overall|totals',
      'gesamtzutaten|zutatenubersicht',
    ),
  ],
  ['dough', createWordPattern('(?:final|main) (?:dough|mix)|(?:wet|dry) ingredients')],
  [
    'excluded',
    createWordPattern(
      'toppings?|fillings?|glaze|icing|frosting|sauce|garnish|egg ?wash|finish(?:ing)?|coating|dusting|streusel|crumble|cinnamon sugar|syrup|cross(?:es| paste)|tiger paste|brine|bath|lye|boil(?:ing)?|poaching|butter block|lamination|to serve|top',
      'belag|fullung|glasur|streusel|lauge|bestreichen|bestreuen',
      'garniture|dorure|glacage|finition|tourage|badigeonner',
      'ripieno|farcitura|farcire|condimento|condire|finitura|glassa|salamoia|spennella\\w+',
      'relleno|cobertura|glaseado|salsa|decorar',
    ),
  ],
  ['soaker', SOAKER_WORDS],
  ['preferment', PREFERMENT_WORDS],
  [
    'ingredients',
    createWordPattern(
      'ingredients?|formula|you(?: ll| will)? need',
      'zutaten',
      'ingredienti',
      'ingredientes',
    ),
  ],
  [
    'method',
    createWordPattern(
      'method|instructions?|directions?|steps|process|procedure|preparation',
      'zubereitung|anleitung',
      'etapes',
      'procedimento|preparazione',
      'preparacion|elaboracion|instrucciones|pasos',
    ),
  ],
  [
    'dough',
    createWordPattern(
      'dough|bread|loaf|autolyse|mix ins|add ins|inclusions',
      '(?:haupt|brot|hefe|autolyse)?teig',
      'pate|petrissee',
      'impasto',
      'masa',
    ),
  ],
];

/** Returns the word that names a part built ahead, such as "levain" or "soaker". */
export function findBuildWord(text: string): string | undefined {
  return findWord(text, SOAKER_WORDS) ?? findWord(text, PREFERMENT_WORDS);
}

export function isBuildKind(kind: Heading['kind']): boolean {
  return kind === 'preferment' || kind === 'soaker';
}

export function startsSection(text: string): boolean {
  return startsWithWord(text, SECTION_START_WORDS);
}

export function describesPrefermentBuild(text: string): boolean {
  return hasWord(text, PREFERMENT_WORDS) && !hasWord(text, FINAL_DOUGH_WORDS);
}

function isExplicitHeading(
  { text, isMarkedAsHeading, isListItem }: SourceLine,
  title: string,
): boolean {
  if (isMarkedAsHeading || (!isListItem && NUMBERED_PART.test(title))) return true;
  const isInCapitals = title === title.toUpperCase() && /^\p{Lu}\D{3,}$/u.test(text) && !isListItem;
  return (
    countWords(title) <= MAX_HEADING_WORD_COUNT &&
    !hasInstructionVerb(title) &&
    (text.endsWith(':') || isInCapitals || (FOR_PREFIX.test(text) && !/[.:\d]/.test(title)))
  );
}

function canBeImplicitHeading({ isListItem }: SourceLine, title: string): boolean {
  if (isListItem || countWords(title) > MAX_HEADING_WORD_COUNT || /[.!?:]/.test(title)) {
    return false;
  }
  return startsSection(title) || !REMARK_OR_NUMBER.test(title);
}

/** "Bread flour" is an ingredient, and "Alle Zutaten verkneten" is a step. */
function isMistakenHeading(kind: Heading['kind'], title: string): boolean {
  if (kind === 'unknown' || kind === 'dough') {
    return findCatalogEntry(title.replace(/sourdough/i, '')) !== undefined;
  }
  return ['ingredients', 'method', 'notes'].includes(kind) && findActivity(title) !== undefined;
}

/** Returns the heading that `line` may be. The caller decides on one that is not explicit. */
export function parseHeading(line: SourceLine): Heading | undefined {
  if (line.text.length > MAX_HEADING_LENGTH) return undefined;
  if (startsWithWord(line.text, PAGE_FOOTER_WORDS)) {
    return { kind: 'notes', title: line.text, isExplicit: true, isKeywordOnly: true };
  }
  const title = line.text.replace(FOR_PREFIX, '').replace(/ ?:$/, '');
  const shortTitle = removeParentheses(title);
  const isExplicit = isExplicitHeading(line, shortTitle);
  if (!isExplicit && !canBeImplicitHeading(line, shortTitle)) return undefined;

  const words = normalizeWords(shortTitle);
  const [kind = 'unknown', pattern] =
    HEADING_WORDS.find(([, candidate]) => candidate.test(words)) ?? [];
  if (!isExplicit && isMistakenHeading(kind, shortTitle)) return undefined;
  return { kind, title, isExplicit, isKeywordOnly: pattern?.exec(words)?.[0] === words };
}
