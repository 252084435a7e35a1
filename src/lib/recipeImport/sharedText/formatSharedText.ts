// Writes a recipe as plain text, which `parseSharedText` reads back.
import type { Ingredient, RecipeContent, Stage } from '../../recipe';
import { MIN_PER_HOUR } from '../../time';
import type { UnitSettings } from '../../units';
import * as keywords from './keywords';

interface TextFormatter {
  units: UnitSettings;
  locale: { decimalSeparator: string };
  formatWeight(grams: number): string;
  formatTemperature(tempC: number): string;
  formatTemperatureTokens(text: string): string;
}

type OptionalText = string | false | undefined;

function joinPresent(parts: readonly OptionalText[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Without group separators, so that the number means the same in every region. */
function formatDecimal({ locale }: TextFormatter, value: number): string {
  return String(Number(value.toFixed(3))).replace('.', locale.decimalSeparator);
}

/** Rounded ounces would change the formula, so the grams follow them. */
function formatAmount(formatter: TextFormatter, grams: number): string {
  const metricText = `${formatDecimal(formatter, grams)} g`;
  return formatter.units.weightUnit === 'g'
    ? metricText
    : `${formatter.formatWeight(grams)} (${metricText})`;
}

function formatDoughTemp(formatter: TextFormatter, tempC: number): string {
  const metricText = `${formatDecimal(formatter, tempC)} °C`;
  return formatter.units.tempUnit === 'C'
    ? metricText
    : `${formatter.formatTemperature(tempC)} (${metricText})`;
}

function formatIngredient(formatter: TextFormatter, ingredient: Ingredient): string {
  const { name, grams, role, hydrationPct, waterContentPct, isExcludedFromDough } = ingredient;
  return joinPresent(
    [
      `- ${formatAmount(formatter, grams)} ${name}`,
      role !== keywords.getImpliedRole(ingredient) && `counts as ${role}`,
      hydrationPct !== undefined && `${formatDecimal(formatter, hydrationPct)}% hydration`,
      waterContentPct !== undefined && `${formatDecimal(formatter, waterContentPct)}% water`,
      isExcludedFromDough && keywords.EXCLUDED_DETAIL,
    ],
    keywords.SEPARATOR,
  );
}

/** Keeps the rows in order, with a heading wherever the stage changes. */
function formatIngredients(
  formatter: TextFormatter,
  { ingredients, stages }: RecipeContent,
): string {
  const lines = ingredients.flatMap((ingredient, index) => {
    const line = formatIngredient(formatter, ingredient);
    if (ingredient.stageId === ingredients[index - 1]?.stageId) return line;
    const stage = stages.find(({ id }) => id === ingredient.stageId);
    const heading = stage
      ? `${stage.title} (step ${stages.indexOf(stage) + 1}):`
      : keywords.UNASSIGNED_HEADING;
    return ['', heading, line];
  });
  return [keywords.INGREDIENTS_HEADING, ...lines].join('\n');
}

function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / MIN_PER_HOUR);
  const minutes = durationMin % MIN_PER_HOUR;
  return (
    joinPresent([hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`], ' ') ||
    keywords.UNTIMED_DETAIL
  );
}

function formatReminder({
  reminderIntervalMin,
  reminderCount,
  reminderLabel,
}: Stage): OptionalText {
  if (reminderIntervalMin === undefined) return undefined;
  const schedule =
    reminderCount === 1
      ? `after ${reminderIntervalMin} min`
      : joinPresent(
          [
            `every ${reminderIntervalMin} min`,
            reminderCount !== undefined && `${reminderCount} times`,
          ],
          ', ',
        );
  return joinPresent([`Reminder ${schedule}`, reminderLabel], ': ');
}

function formatStage(formatter: TextFormatter, stage: Stage, index: number): string {
  const { title, kind, durationMin, preheatLeadMin, instructions } = stage;
  return joinPresent(
    [
      joinPresent(
        [`${index + 1}. ${title}`, formatDuration(durationMin), keywords.STAGE_KIND_DETAILS[kind]],
        keywords.SEPARATOR,
      ),
      formatReminder(stage),
      preheatLeadMin !== undefined && `Preheat alert ${preheatLeadMin} min before the end`,
      formatter.formatTemperatureTokens(instructions),
    ],
    '\n',
  );
}

export function formatSharedText(formatter: TextFormatter, recipe: RecipeContent): string {
  const { name, category, yieldNote, doughTempC, equipment, stages } = recipe;
  const headerLines = [
    name,
    keywords.CATEGORY_LABEL + category,
    yieldNote && keywords.YIELD_LABEL + yieldNote,
    doughTempC !== undefined && keywords.DOUGH_TEMP_LABEL + formatDoughTemp(formatter, doughTempC),
    equipment && keywords.EQUIPMENT_LABEL + equipment,
  ];
  return joinPresent(
    [
      joinPresent(headerLines, '\n'),
      formatIngredients(formatter, recipe),
      stages.length > 0 && keywords.METHOD_HEADING,
      ...stages.map((stage, index) => formatStage(formatter, stage, index)),
      keywords.SIGNATURE,
    ],
    '\n\n',
  );
}
