import type { ReactNode } from 'react';
import { View } from 'react-native';

import { setCalculatorRecipe } from '@/commands/calculators';
import { t } from '@/i18n/i18n';
import type { RecipeCalculatorName } from '@/lib/calculators/calculator';
import { useRunCommand } from '@/state/useRunCommand';
import { spacing } from '@/theme/tokens';
import { ListCard } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';

interface LoadedRecipeCardProps {
  calculator: RecipeCalculatorName;
  recipeName: string;
}

export function LoadedRecipeCard({ calculator, recipeName }: LoadedRecipeCardProps): ReactNode {
  const runCommand = useRunCommand();
  return (
    <ListCard>
      <ListRow
        icon="book-outline"
        title={recipeName}
        trailing={
          <View style={{ margin: -spacing.md }}>
            <IconButton
              variant="plain"
              icon="close-circle"
              label={t('calculators.load.clear')}
              onPress={() => runCommand(setCalculatorRecipe, calculator, undefined)}
            />
          </View>
        }
      />
    </ListCard>
  );
}
