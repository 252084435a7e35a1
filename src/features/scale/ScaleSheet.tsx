import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createRecipe } from '@/commands/recipes';
import { QueryBoundary } from '@/components/QueryBoundary';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { formatScaleFactor } from '@/i18n/recipeText';
import { MAX_DOUGH_GRAMS } from '@/lib/limits';
import { appendNameSuffix, type Recipe } from '@/lib/recipe';
import {
  calculateScaleFactor,
  isScaleFactorAllowed,
  scaleRecipe,
  type ScaleTarget,
} from '@/lib/scaling';
import { useRecipe } from '@/state/recipes';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { ChipGroup } from '@/ui/ChipGroup';
import { Sheet } from '@/ui/screen/Sheet';
import { useIsKeyboardVisible } from '@/ui/screen/useIsKeyboardVisible';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { ScaleInputs } from './ScaleInputs';
import { ScalePreview, ScaleSummary } from './ScalePreview';
import { getScaleTarget, useScaleFields } from './useScaleFields';

const MODES = ['multiplier', 'total', 'pieces', 'ingredient'] as const;

function describeYield(
  { formatNumber, formatWeight }: Formatter,
  target: ScaleTarget | undefined,
): string | undefined {
  if (target?.mode !== 'pieces') return undefined;
  return t('recipes.scale.pieceYield', {
    pieces: formatNumber(target.pieceCount),
    weight: formatWeight(target.pieceGrams),
  });
}

function showRecipe(id: string, scale: number): void {
  router.dismissTo({ pathname: '/recipes/[id]', params: { id, scale } });
}

function ScaleForm({ recipe }: { recipe: Recipe }): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortOfSpace = useIsCompactLayout() || isKeyboardVisible;
  const fields = useScaleFields(recipe.ingredients);

  const target = getScaleTarget(fields);
  const requestedFactor = target && calculateScaleFactor(recipe.ingredients, target);
  const isTooLarge =
    requestedFactor !== undefined && !isScaleFactorAllowed(recipe.ingredients, requestedFactor);
  const factor = isTooLarge ? undefined : requestedFactor;

  function handleApplyToBake(): void {
    if (factor !== undefined) showRecipe(recipe.id, factor);
  }

  async function handleApplyAsRecipe(): Promise<void> {
    if (factor === undefined) return;
    const { value: copyId } = await runCommand(createRecipe, {
      ...scaleRecipe(recipe, factor),
      name: appendNameSuffix(recipe.name, formatScaleFactor(formatter, factor)),
      yieldNote: describeYield(formatter, target),
    });
    if (copyId !== undefined) showRecipe(copyId, 1);
  }

  const copyButton = (
    <Button
      label={t('recipes.scale.applyAsRecipe')}
      isDisabled={factor === undefined}
      onPress={handleApplyAsRecipe}
    />
  );

  return (
    <Sheet
      isFullHeight
      title={t('recipes.scale.title')}
      footer={
        <>
          {isShortOfSpace && factor !== undefined && (
            <ScaleSummary recipe={recipe} factor={factor} />
          )}
          <Button
            variant="primary"
            label={t('recipes.scale.applyToBake')}
            isDisabled={factor === undefined}
            onPress={handleApplyToBake}
          />
          {!isShortOfSpace && copyButton}
        </>
      }
    >
      <ChipGroup
        label={t('recipes.scale.mode')}
        layout="stretch"
        options={MODES.map((value) => ({ value, label: t(`recipes.scale.modes.${value}`) }))}
        value={fields.mode}
        onChange={fields.setMode}
      />
      <ScaleInputs fields={fields} ingredients={recipe.ingredients} />
      <ScalePreview
        recipe={recipe}
        factor={factor}
        prompt={
          isTooLarge
            ? t('recipes.scale.tooLarge', { max: formatter.formatWeight(MAX_DOUGH_GRAMS) })
            : t('recipes.scale.prompt')
        }
      />
      {isShortOfSpace && copyButton}
    </Sheet>
  );
}

export function ScaleSheet(): ReactNode {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const query = useRecipe(recipeId);
  return (
    <QueryBoundary query={query} isSheet>
      {(recipe) => <ScaleForm recipe={recipe} />}
    </QueryBoundary>
  );
}
