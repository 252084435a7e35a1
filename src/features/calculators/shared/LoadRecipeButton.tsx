import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { t } from '@/i18n/i18n';
import type { RecipeCalculatorName } from '@/lib/calculators/calculator';
import { Button } from '@/ui/Button';

export function LoadRecipeButton({ calculator }: { calculator: RecipeCalculatorName }): ReactNode {
  function handlePress(): void {
    Keyboard.dismiss();
    router.push({ pathname: '/load-calculator-recipe', params: { calculator } });
  }

  return (
    <Button
      label={t('calculators.load.button')}
      aria-label={t('calculators.load.action')}
      onPress={handlePress}
    />
  );
}
