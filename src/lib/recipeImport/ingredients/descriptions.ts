// Reads the words of an ingredient's line: what it is, and whether it goes into the dough.
import { type CatalogEntry, findCatalogEntry } from '../../ingredientCatalog';
import { createWordPattern, hasLetter, hasWord, removeParentheses } from '../text/words';
import type { LineAmounts } from './amounts';

const EMPTY_BRACKETS = /[([][ ,/|~≈.-]*[)\]]/g;
const LEADING_PUNCTUATION = /^[ ,.:;|/=)\]–—-]+/;
const TRAILING_PUNCTUATION = /[ ,.:;|/=~([–—…·-]+$/;
const LEADING_PREPOSITION = /^(?:(?:of|de|di) |d['’])/i;
/** What follows describes the ingredient: "starter fed with rye flour". */
const MODIFIER = / (?:with|from|in|at|to|for|plus|aus|mit|für|zum|vom|pour|avec|per|con|para) .*/i;
const CLAUSE_SEPARATOR = /[,;:|/]| (?:or|and|oder|und|ou|et|o|e|y) /i;
/** A plural, or the number of a footnote. */
const WORD_ENDING = /[s\d]\b/g;
/** Starts an unweighed extra, as in "500 g flour, plus more for dusting". */
const EXTRA_AMOUNT =
  /[ ,(](?:plus|\+|more|extra(?![ -]?v)|and|und|etwas|un peu|più|un po|más)(?![a-z]).*/i;
const NON_DOUGH_PURPOSES = createWordPattern(
  'dusting|sprinkling|brushing|greasing|oiling|coating|drizzling|glazing|frying|toppings?|filling|garnish|glaze|egg wash|not in the dough',
  'for (?:boiling|rolling|shaping|serving|steam)|to (?:dust|sprinkle|brush|grease|coat|drizzle|serve|finish|top)|on top',
  'for (?:the |your )?(?:[a-z]+ )?(?:pan|tin|tray|sheet|bowl|top|crust|sauce|banneton|basket|surface|counter|bench|peel|bath)s?',
  'zum (?:bestreichen|bestreuen|bestauben|bemehlen|einfetten|ausrollen|walzen)|fur die (?:form|arbeitsflache)',
  'dorure|dorer|saupoudrer|fleurer|pour le (?:moule|plan)',
  'spolverare|spolvero|spennellare|ungere|per la (?:teglia|superficie)',
  'espolvorear|pincelar|pintar|engrasar|decorar',
);

function trimPunctuation(text: string): string {
  return text
    .replace(EMPTY_BRACKETS, '')
    .replace(/ +/g, ' ')
    .replaceAll('( ', '(')
    .replaceAll(' )', ')')
    .replace(LEADING_PUNCTUATION, '')
    .replace(TRAILING_PUNCTUATION, '')
    .replace(LEADING_PREPOSITION, '')
    .replace(/ [|,]/g, ',');
}

/** The line without its amounts. */
export function joinDescription({ textBefore, textAfter }: LineAmounts): string {
  return [textBefore, textAfter]
    .map(trimPunctuation)
    .filter(hasLetter)
    .join(', ')
    .replace(', (', ' (');
}

/** The role is certain when every clause that names an ingredient agrees: not in "milk or water". */
export function identifyIngredient(description: string): {
  entry: CatalogEntry | undefined;
  isRoleCertain: boolean;
} {
  const entries = removeParentheses(description)
    .replace(MODIFIER, '')
    .split(CLAUSE_SEPARATOR)
    .flatMap(
      (clause) =>
        findCatalogEntry(clause) ?? findCatalogEntry(clause.replace(WORD_ENDING, '')) ?? [],
    );
  return { entry: entries[0], isRoleCertain: new Set(entries.map(({ role }) => role)).size === 1 };
}

export function hasNonDoughPurpose(description: string): boolean {
  return hasWord(description.replace(EXTRA_AMOUNT, ''), NON_DOUGH_PURPOSES);
}
