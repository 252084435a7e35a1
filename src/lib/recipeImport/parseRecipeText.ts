// Reads a recipe from free text: lines, then an outline, then the formula and the stages.
import { MAX_STAGE_COUNT, MAX_TEXT_LENGTH } from '../limits';
import type { Category } from '../recipe';
import type { ImportedIngredient, ImportedRecipe } from './importedRecipe';
import { inferFlourRole, inferToppings } from './ingredients/inferredRoles';
import type { ParsedRow } from './ingredients/ingredientRow';
import { markOutliers } from './ingredients/outliers';
import { findProseRows } from './ingredients/proseRows';
import { resolveGroups } from './ingredients/resolveGroups';
import { buildOutline } from './outline/buildOutline';
import { classifyLines } from './outline/classifyLines';
import { ignoreIntroduction, ignoreRedundantRows } from './outline/ignoredLines';
import { parseSharedText } from './sharedText/parseSharedText';
import { buildMethodStages } from './stages/methodStages';
import { assignPrefermentStages } from './stages/prefermentStages';
import { splitSourceLines } from './text/sourceLines';
import { createWordPattern, formatName, hasWord } from './text/words';

export const MAX_RECIPE_TEXT_LENGTH = 50_000;
/** Each line has a fixed cost. Further lines go to `unparsedLines`. */
const MAX_PARSED_LINE_COUNT = 2000;

const PIZZA_WORDS = createWordPattern('pizzas?|pizze|pizzateig');
const PASTRY_WORDS = createWordPattern(
  'pastry|croissants?|brioches?|danish|babka|panettone|cinnamon (?:rolls|buns)',
);

function inferCategory(name: string, rows: readonly ParsedRow[]): Category {
  if (hasWord(name, PIZZA_WORDS)) return 'pizza';
  if (hasWord(name, PASTRY_WORDS)) return 'pastry';
  return rows.some((row) => row.role === 'starter') ? 'sourdough' : 'bread';
}

function createIngredient(
  { sourceText, entry, reason, ...row }: ParsedRow,
  index: number,
): ImportedIngredient {
  return { ...row, id: `row-${index + 1}`, review: reason && { reason, sourceText } };
}

/** Moves the stages and instructions that exceed a recipe's limits to `unparsedLines`. */
function limitStages(recipe: ImportedRecipe): ImportedRecipe {
  const stages = recipe.stages
    .slice(0, MAX_STAGE_COUNT)
    .map((stage) =>
      stage.instructions.length > MAX_TEXT_LENGTH ? { ...stage, instructions: '' } : stage,
    );
  const excessLines = recipe.stages
    .filter((stage, index) => stage !== stages[index])
    .map((stage) => stage.instructions);
  return { ...recipe, stages, unparsedLines: [...recipe.unparsedLines, ...excessLines] };
}

function parseFreeText(text: string): ImportedRecipe {
  const sourceLines = splitSourceLines(text);
  const lines = classifyLines(sourceLines.slice(0, MAX_PARSED_LINE_COUNT));
  const outline = buildOutline(ignoreRedundantRows(ignoreIntroduction(lines)));
  const { groups, omittedRows } = resolveGroups([
    ...outline.groups,
    findProseRows(outline.steps, outline.groups),
  ]);
  const { rows, stages } = assignPrefermentStages(groups, buildMethodStages(outline.steps));
  const name = formatName(outline.name ?? '');
  const omitted = [...omittedRows, ...sourceLines.slice(MAX_PARSED_LINE_COUNT)];
  return limitStages({
    name,
    category: inferCategory(name, rows),
    yieldNote: outline.yieldNote,
    ingredients: markOutliers(inferFlourRole(inferToppings(rows))).map(createIngredient),
    stages,
    unparsedLines: [...outline.unparsedLines, ...omitted.map(({ sourceText }) => sourceText)],
  });
}

/** Throws only when `text` is longer than MAX_RECIPE_TEXT_LENGTH. */
export function parseRecipeText(text: string): ImportedRecipe {
  if (text.length > MAX_RECIPE_TEXT_LENGTH) {
    throw new RangeError(
      `text.length must be at most ${MAX_RECIPE_TEXT_LENGTH}, received ${text.length}`,
    );
  }
  return parseSharedText(text) ?? parseFreeText(text);
}
