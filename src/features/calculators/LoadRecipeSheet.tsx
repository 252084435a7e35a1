import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { setCalculatorRecipe } from '@/commands/calculators';
import { t } from '@/i18n/i18n';
import { RECIPE_CALCULATOR_NAMES, type RecipeCalculatorName } from '@/lib/calculators/calculator';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/screen/goBack';
import { Sheet } from '@/ui/screen/Sheet';
import { NotFoundScreen } from '@/ui/screen/StatusScreens';

import { SheetRecipePicker } from './shared/SheetRecipePicker';

function LoadRecipeForm({ name }: { name: RecipeCalculatorName }): ReactNode {
  const runCommand = useRunCommand();

  async function handleSelect(recipeId: string): Promise<void> {
    const { isSuccess } = await runCommand(setCalculatorRecipe, name, recipeId);
    if (isSuccess) goBack();
  }

  return (
    <Sheet
      isFullHeight
      title={t('calculators.load.action')}
      footer={<Button label={t('common.cancel')} onPress={goBack} />}
    >
      <SheetRecipePicker onSelect={handleSelect} />
    </Sheet>
  );
}

export function LoadRecipeSheet(): ReactNode {
  const { calculator } = useLocalSearchParams<{ calculator: string }>();
  const name = RECIPE_CALCULATOR_NAMES.find((candidate) => candidate === calculator);
  return name ? <LoadRecipeForm name={name} /> : <NotFoundScreen />;
}
