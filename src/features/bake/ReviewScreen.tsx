import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { finishBake } from '@/commands/bakes';
import { getRecipeIllustration } from '@/components/recipeAppearance';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { Bake, BakeReview } from '@/lib/bake';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useDiscardGuard } from '@/ui/form/useDiscardGuard';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { goBack } from '@/ui/screen/goBack';
import { Screen } from '@/ui/screen/Screen';

import { BakeHeader } from './BakeHeader';
import { ReviewFields } from './ReviewFields';
import { createReviewSchema, createReviewValues } from './reviewForm';

/** The end of a Guided Bake. Every field is optional. */
export function ReviewScreen({ bake }: { bake: Bake }): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const { showToast } = useOverlay();
  const { control, handleSubmit } = useValidatedForm(
    createReviewSchema,
    createReviewValues(formatter, bake),
  );
  const markSaved = useDiscardGuard(useFormState({ control }).isDirty);
  const hasRecipe = bake.recipeId !== undefined;

  async function handleSave(review: BakeReview): Promise<void> {
    const { isSuccess } = await runCommand(finishBake, bake.id, review);
    if (!isSuccess) return;
    markSaved();
    goBack();
    if (hasRecipe) showToast({ icon: 'checkmark-circle', message: t('bake.review.saved') });
  }

  return (
    <Screen
      header={<BakeHeader bake={bake} />}
      footer={
        <Button
          variant="primary"
          isGuardedOnMount
          label={t(hasRecipe ? 'bake.review.save' : 'bake.review.finish')}
          onPress={handleSubmit(handleSave)}
        />
      }
    >
      {hasRecipe ? (
        <ReviewFields control={control} recipe={bake.recipe} />
      ) : (
        <EmptyState
          tone="accent"
          illustration={getRecipeIllustration(bake.recipe).name}
          title={t('bake.review.noRecipeTitle')}
          message={t('bake.review.noRecipeMessage')}
        />
      )}
    </Screen>
  );
}
