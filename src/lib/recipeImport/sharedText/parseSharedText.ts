// Reads the output of `formatSharedText` exactly, without the estimates that other text needs.
import { type Ingredient, INGREDIENT_ROLES, type Stage, STAGE_KINDS } from '../../recipe';
import { recipeContentSchema } from '../../recipeSchema';
import { MIN_PER_HOUR } from '../../time';
import type { ImportedRecipe } from '../importedRecipe';
import * as keywords from './keywords';

/** "- 500 g Flour" or "- 17.64 oz (500 g) Flour". */
const INGREDIENT_LINE = /^[-•*] (?:[^()a-z]{1,16}oz \()?(\d+(?:[.,]\d+)?) g\)? (.+)$/;
const INGREDIENT_DETAILS = new RegExp(
  `(?: · counts as (\\w+))?(?: · ([\\d.,]+)% hydration)?(?: · ([\\d.,]+)% water)?( · ${keywords.EXCLUDED_DETAIL})?$`,
);
const STAGE_REFERENCE = /\(step (\d+)\):$/;
/** "4. Bulk rise · 6 h 30 min · bulk", then the optional reminder and preheat lines. */
const STAGE_HEADER = new RegExp(
  [
    `^\\d{1,2}\\. (.{1,80}) · (?=\\d|no)(?:${keywords.UNTIMED_DETAIL}|(?:(\\d+) h)? ?(?:(\\d+) min)?)(?: · ([a-z ]+))?$`,
    '(?:\\nReminder (after|every) (\\d+) min(?:, (\\d+) times)?(?:: (.+))?$)?',
    '(?:\\nPreheat alert (\\d+) min before the end$)?',
  ].join(''),
  'gm',
);
const CELSIUS = /([\d.,]{1,7}) °C/;
const HEADER_LABELS = [
  keywords.CATEGORY_LABEL,
  keywords.YIELD_LABEL,
  keywords.DOUGH_TEMP_LABEL,
  keywords.EQUIPMENT_LABEL,
];

function parseDecimal(text: string | undefined): number | undefined {
  return text === undefined ? undefined : Number(text.replace(',', '.'));
}

/** The weight is NaN for a line in another format. */
function parseIngredient(line: string): Omit<Ingredient, 'id'> {
  const [, grams, description = ''] = INGREDIENT_LINE.exec(line) ?? [];
  const [name = '', statedRole, hydrationPct, waterContentPct, exclusion] =
    description.split(INGREDIENT_DETAILS);
  const isExcludedFromDough = exclusion === undefined ? undefined : true;
  return {
    name,
    grams: Number(parseDecimal(grams)),
    role:
      INGREDIENT_ROLES.find((role) => role === statedRole) ??
      keywords.getImpliedRole({ name, isExcludedFromDough }),
    hydrationPct: parseDecimal(hydrationPct),
    waterContentPct: parseDecimal(waterContentPct),
    isExcludedFromDough,
  };
}

function parseIngredients(lines: readonly string[]): Ingredient[] {
  const ingredients: Ingredient[] = [];
  let stageId: string | undefined;
  for (const line of lines.filter(Boolean)) {
    const stageNumber = STAGE_REFERENCE.exec(line)?.[1];
    if (stageNumber) stageId = `stage-${stageNumber}`;
    else if (line === keywords.UNASSIGNED_HEADING) stageId = undefined;
    else {
      ingredients.push({ ...parseIngredient(line), id: `row-${ingredients.length + 1}`, stageId });
    }
  }
  return ingredients;
}

function parseStages(methodText: string): Stage[] {
  const headers = [...methodText.matchAll(STAGE_HEADER)];
  return headers.map((header, index) => {
    const [headerText, title, hours = 0, minutes = 0, kindDetail, ...alerts] = header;
    const [repetition, intervalMin, reminderCount, reminderLabel, preheatLeadMin] = alerts;
    return {
      id: `stage-${parseInt(headerText, 10)}`,
      kind: STAGE_KINDS.find((kind) => keywords.STAGE_KIND_DETAILS[kind] === kindDetail) ?? 'other',
      title: String(title),
      instructions: methodText
        .slice(header.index + headerText.length, headers[index + 1]?.index)
        .trim(),
      durationMin: Number(hours) * MIN_PER_HOUR + Number(minutes),
      reminderIntervalMin: parseDecimal(intervalMin),
      reminderCount: repetition === 'after' ? 1 : parseDecimal(reminderCount),
      reminderLabel,
      preheatLeadMin: parseDecimal(preheatLeadMin),
    };
  });
}

/** Returns the lines before and after `delimiter`. Without it, every line comes before. */
function splitLines(lines: readonly string[], delimiter: string): [string[], string[]] {
  const index = lines.includes(delimiter) ? lines.indexOf(delimiter) : lines.length;
  return [lines.slice(0, index), lines.slice(index + 1)];
}

/** Returns undefined for other text, and for shared text that was edited out of the format. */
export function parseSharedText(text: string): ImportedRecipe | undefined {
  const lines = text.split(/\r\n?|\n/).map((line) => line.trimEnd());
  if (!lines.includes(keywords.INGREDIENTS_HEADING)) return undefined;
  const [recipeLines, trailingLines] = splitLines(lines, keywords.SIGNATURE);
  const [headerLines, bodyLines] = splitLines(recipeLines, keywords.INGREDIENTS_HEADING);
  const [ingredientLines, methodLines] = splitLines(bodyLines, keywords.METHOD_HEADING);
  const methodText = methodLines.join('\n').trim();
  const stages = parseStages(methodText);
  const isMethodIntact =
    methodText === '' ||
    (methodText.search(STAGE_HEADER) === 0 &&
      stages.every(({ id }, index) => id === `stage-${index + 1}`));

  const [category, yieldNote, doughTemp = '', equipment] = HEADER_LABELS.map((label) =>
    headerLines.find((line) => line.startsWith(label))?.slice(label.length),
  );
  const nameIndex = headerLines.indexOf(keywords.CATEGORY_LABEL + category) - 1;
  const { data: content } = recipeContentSchema.safeParse({
    name: headerLines[nameIndex],
    category,
    yieldNote,
    doughTempC: parseDecimal(CELSIUS.exec(doughTemp)?.[1]),
    equipment,
    ingredients: parseIngredients(ingredientLines),
    stages,
  });
  if (!content || !isMethodIntact) return undefined;

  const leadingLines = headerLines.filter(
    (line, index) => index !== nameIndex && !HEADER_LABELS.some((label) => line.startsWith(label)),
  );
  return { ...content, unparsedLines: [...leadingLines, ...trailingLines].filter(Boolean) };
}
