// Adds the text that a parsed recipe needs in the baker's language.
import { t } from '@/i18n/i18n';
import type { ImportedRecipe, ImportedStage } from '@/lib/recipeImport/importedRecipe';

function getDefaultTitle({ activity }: ImportedStage, index: number): string {
  return activity
    ? t(`paste.activities.${activity}`)
    : t('editor.unnamedStage', { position: index + 1 });
}

export function fillStageTitles(recipe: ImportedRecipe): ImportedRecipe {
  return {
    ...recipe,
    stages: recipe.stages.map((stage, index) => ({
      ...stage,
      title: stage.title || getDefaultTitle(stage, index),
    })),
  };
}

/** What saving would otherwise lose: the unparsed lines and the original of each estimate. */
export function formatPasteNote({ unparsedLines, ingredients }: ImportedRecipe): string {
  const sections = [
    { heading: t('paste.note.unparsed'), lines: unparsedLines },
    {
      heading: t('paste.note.estimated'),
      lines: ingredients.flatMap((row) => row.review?.sourceText ?? []),
    },
  ];
  return sections
    .filter(({ lines }) => lines.length > 0)
    .map(({ heading, lines }) => [heading, ...lines].join('\n'))
    .join('\n\n');
}
