import { type ReactNode, useState } from 'react';

import { readRecipe } from '@/commands/calculators';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { Recipe } from '@/lib/recipe';
import { useRunCommand } from '@/state/useRunCommand';
import { ListCard } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import type { SaveOptions } from '../shared/calculation';
import { SheetRecipePicker } from '../shared/SheetRecipePicker';
import { type PendingSave, prepareNewRecipe, prepareUpdate } from './pendingSave';

const SAVE_AS_NOTE_OPTIONS = [
  { value: false, label: t('calculators.save.asIngredient') },
  { value: true, label: t('calculators.save.asNote') },
];

interface SaveTargetPickerProps {
  options: SaveOptions;
  loadedRecipe: Recipe | undefined;
  onSelect: (save: PendingSave) => void;
}

export function SaveTargetPicker({
  options,
  loadedRecipe,
  onSelect,
}: SaveTargetPickerProps): ReactNode {
  const { summary, newRecipe, getRecipeUpdate, isLimitedToLoadedRecipe, note } = options;
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const [isNote, setIsNote] = useState(!getRecipeUpdate);

  async function handleRecipeSelect(recipeId: string): Promise<void> {
    const { value: recipe } = await runCommand(readRecipe, recipeId);
    if (!recipe) return;
    if (isNote && note) onSelect({ kind: 'note', recipe, note });
    else if (getRecipeUpdate) onSelect(prepareUpdate(recipe, getRecipeUpdate(recipe)));
  }

  return (
    <>
      <Text color="textSecondary">{summary}</Text>
      {getRecipeUpdate && note && (
        <ChipGroup
          label={t('calculators.save.saveAs')}
          layout="stretch"
          options={SAVE_AS_NOTE_OPTIONS}
          value={isNote}
          onChange={setIsNote}
        />
      )}
      {newRecipe && (
        <ListCard>
          {loadedRecipe && (
            <ListRow
              icon="book-outline"
              title={t('calculators.save.updateLoaded')}
              subtitle={loadedRecipe.name}
              onPress={() => handleRecipeSelect(loadedRecipe.id)}
            />
          )}
          <ListRow
            icon="add-circle-outline"
            title={t('editor.new')}
            subtitle={t('calculators.save.newRecipeHint')}
            onPress={() => onSelect(prepareNewRecipe(formatter, newRecipe, loadedRecipe))}
          />
        </ListCard>
      )}
      {!isLimitedToLoadedRecipe && (
        <SheetRecipePicker
          isEmptyStateHidden={newRecipe !== undefined}
          onSelect={handleRecipeSelect}
        />
      )}
    </>
  );
}
