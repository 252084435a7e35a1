import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { saveFinishedBake } from '@/commands/bakes';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { Bake, BakeReview } from '@/lib/bake';
import { useFinishedBake } from '@/state/bakes';
import { useSaveAndClose } from '@/state/useSaveAndClose';
import { Button } from '@/ui/Button';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';

import { ReviewFields } from '../ReviewFields';
import { createReviewSchema, createReviewValues } from '../reviewForm';

function ReviewEditor({ bake }: { bake: Bake }): ReactNode {
  const initialValues = createReviewValues(useFormatter(), bake);
  const { control, handleSubmit } = useValidatedForm(createReviewSchema, initialValues);
  const { saveAndClose } = useSaveAndClose(useFormState({ control }).isDirty);

  async function handleSave({ rating, ambientTempC, note }: BakeReview): Promise<void> {
    await saveAndClose(saveFinishedBake, { ...bake, rating, ambientTempC, note });
  }

  return (
    <Screen
      header={
        <StackHeader backIcon="close" overline={t('bake.finished.editTitle')} title={bake.name} />
      }
      footer={
        <Button
          variant="primary"
          isGuardedOnMount
          label={t('common.save')}
          onPress={handleSubmit(handleSave)}
        />
      }
    >
      <ReviewFields control={control} recipe={bake.recipe} />
    </Screen>
  );
}

export function EditFinishedBakeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFinishedBake(id);
  return <QueryBoundary query={query}>{(bake) => <ReviewEditor bake={bake} />}</QueryBoundary>;
}
