import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { getRecipeIllustration } from '@/components/recipeAppearance';
import { t } from '@/i18n/i18n';
import type { BakeReview } from '@/lib/bake';
import type { RecipeContent } from '@/lib/recipe';
import { HighlightCard } from '@/ui/Card';
import { FormNumberField, FormTextField } from '@/ui/form/FormFields';
import { Illustration } from '@/ui/Illustration';
import { Column } from '@/ui/Layout';
import { RatingInput } from '@/ui/Rating';
import { Text } from '@/ui/Text';

import type { ReviewValues } from './reviewForm';

interface ReviewFieldsProps {
  control: Control<ReviewValues, unknown, BakeReview>;
  recipe: RecipeContent;
}

export function ReviewFields({ control, recipe }: ReviewFieldsProps): ReactNode {
  const { field: rating } = useController({ control, name: 'rating' });
  return (
    <>
      <HighlightCard tone="accent">
        <Column gap="xs" align="center">
          <Illustration name={getRecipeIllustration(recipe).name} size={104} />
          <Text role="heading" variant="title" align="center">
            {t('bake.review.title')}
          </Text>
          <Text variant="caption" align="center">
            {t('bake.review.hint')}
          </Text>
        </Column>
        <RatingInput value={rating.value} onChange={rating.onChange} />
      </HighlightCard>
      <FormNumberField
        control={control}
        name="ambientTempC"
        quantity="temperature"
        label={t('bake.review.ambientTemp')}
      />
      <FormTextField
        control={control}
        name="note"
        multiline
        label={t('bake.review.note')}
        placeholder={t('bake.review.notePlaceholder')}
      />
    </>
  );
}
