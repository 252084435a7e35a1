import { type ReactNode, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { suggestCatalogEntries } from '@/lib/ingredientCatalog';
import { spacing } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';
import { FieldError } from '@/ui/form/FieldError';
import { TextField } from '@/ui/form/TextField';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/Layout';
import type { MenuItem } from '@/ui/overlay/useOverlay';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { getCatalogDefaults, hasCatalogDefaults } from '../form/catalogDefaults';
import { type EntryMode, useRecipeForm } from '../form/formValues';
import { ReviewMark } from '../ReviewMark';
import { IngredientAmount } from './IngredientAmount';
import { IngredientDetails } from './IngredientDetails';
import { IngredientSummary } from './IngredientSummary';

const MAX_SUGGESTION_COUNT = 3;

function NameSuggestions({
  name,
  onSelect,
}: {
  name: string;
  onSelect: (suggestedName: string) => void;
}): ReactNode {
  const entries = suggestCatalogEntries(name, MAX_SUGGESTION_COUNT);
  if (entries.length === 0) return null;
  return (
    <Row isWrapping>
      {entries.map((entry) => (
        <Chip key={entry.name} label={entry.name} onPress={() => onSelect(entry.name)} />
      ))}
    </Row>
  );
}

interface IngredientRowProps {
  index: number;
  entryMode: EntryMode;
  onMenuPress: (index: number, name: string, detailsItem: MenuItem) => void;
}

export function IngredientRow({ index, entryMode, onMenuPress }: IngredientRowProps): ReactNode {
  const formatter = useFormatter();
  const isCompact = useIsCompactLayout();
  const { control, getValues, setValue, setFocus } = useRecipeForm();
  const path = `ingredients.${index}` as const;
  const {
    field: { ref, value: name, onChange, onBlur },
  } = useController({ control, name: `${path}.name` });
  const errors = useFormState({ control }).errors.ingredients?.[index];
  const [isSuggesting, setIsSuggesting] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded && (errors?.hydration || errors?.waterContent)) setIsExpanded(true);
  const displayName = name.trim() || t('editor.unnamedIngredient', { position: index + 1 });

  function handleNameChange(newName: string): void {
    if (hasCatalogDefaults(formatter, getValues(path))) {
      const { role, hydration, waterContent } = getCatalogDefaults(formatter, newName);
      setValue(`${path}.role`, role);
      setValue(`${path}.hydration`, hydration);
      setValue(`${path}.waterContent`, waterContent);
    }
    onChange(newName);
    setIsSuggesting(true);
  }

  function focusAmount(): void {
    setIsSuggesting(false);
    setFocus(`${path}.${entryMode}`);
  }

  function handleSuggestionPress(suggestedName: string): void {
    handleNameChange(suggestedName);
    focusAmount();
  }

  function toggleDetails(): void {
    setIsExpanded(!isExpanded);
  }

  function handleMenuPress(): void {
    onMenuPress(index, displayName, {
      icon: 'options-outline',
      label: t(isExpanded ? 'editor.row.hideDetails' : 'editor.row.showDetails'),
      onPress: toggleDetails,
    });
  }

  const description = (
    <Column>
      <TextField
        ref={ref}
        isInline
        isBorderless
        label={t('editor.ingredientName', { position: index + 1 })}
        placeholder={t('editor.ingredientPlaceholder')}
        value={name}
        error={errors?.name?.message}
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={handleNameChange}
        onSubmitEditing={focusAmount}
        onBlur={onBlur}
      />
      <IngredientSummary
        index={index}
        name={displayName}
        entryMode={entryMode}
        isExpanded={isExpanded}
        onPress={toggleDetails}
      />
    </Column>
  );

  const suggestions = isSuggesting && (
    <NameSuggestions name={name} onSelect={handleSuggestionPress} />
  );

  return (
    <Column gap="sm" style={styles.row}>
      {isCompact && description}
      {isCompact && suggestions}
      <Row style={styles.controls}>
        <Column flex={1} style={styles.description}>
          {!isCompact && description}
        </Column>
        <IngredientAmount
          index={index}
          name={displayName}
          entryMode={entryMode}
          onFocus={() => setIsSuggesting(false)}
        />
        <IconButton
          variant="plain"
          icon="ellipsis-vertical"
          label={t('editor.row.menu', { name: displayName })}
          onPress={handleMenuPress}
        />
      </Row>
      {!isCompact && suggestions}
      <FieldError message={errors?.name?.message} />
      <FieldError message={errors?.[entryMode]?.message} />
      <ReviewMark path={path} name={displayName} />
      {isExpanded && <IngredientDetails index={index} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  controls: { gap: 0, marginRight: -spacing.betweenCards },
  description: { marginRight: spacing.sm },
});
