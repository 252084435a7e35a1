import type { ReactNode } from 'react';

import { toggleWeighed } from '@/commands/bakes';
import { useFormatter } from '@/i18n/FormatterProvider';
import type { Bake } from '@/lib/bake';
import { getStageIngredients, type Stage } from '@/lib/recipe';
import { useRunCommand } from '@/state/useRunCommand';
import { ListCard } from '@/ui/Card';
import { CheckboxRow } from '@/ui/CheckboxRow';

export function WeighingChecklist({ bake, stage }: { bake: Bake; stage: Stage }): ReactNode {
  const { formatWeight } = useFormatter();
  const runCommand = useRunCommand();
  const ingredients = getStageIngredients(bake.recipe, stage.id);
  if (ingredients.length === 0) return null;

  return (
    <ListCard>
      {ingredients.map(({ id, name, grams }) => (
        <CheckboxRow
          key={id}
          label={name}
          value={formatWeight(grams)}
          isChecked={bake.weighedIngredientIds.includes(id)}
          onToggle={() => runCommand(toggleWeighed, bake.id, id)}
        />
      ))}
    </ListCard>
  );
}
