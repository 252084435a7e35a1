import { type ReactNode, useState } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { ImportedRecipe } from '@/lib/recipeImport/importedRecipe';
import { MAX_RECIPE_TEXT_LENGTH, parseRecipeText } from '@/lib/recipeImport/parseRecipeText';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/form/FieldError';
import { TextField } from '@/ui/form/TextField';
import { useDiscardGuard } from '@/ui/form/useDiscardGuard';
import { IntroCard } from '@/ui/IntroCard';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';

const VISIBLE_LINE_COUNT = 12;

export function PasteForm({ onParse }: { onParse: (recipe: ImportedRecipe) => void }): ReactNode {
  const { formatNumber } = useFormatter();
  const { documents } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  useDiscardGuard(text.trim() !== '');

  /** Returns false for text that is too long, which never reaches the field. */
  function acceptText(newText: string): boolean {
    if (newText.length > MAX_RECIPE_TEXT_LENGTH) {
      setError(t('paste.errors.tooLong', { max: formatNumber(MAX_RECIPE_TEXT_LENGTH) }));
      return false;
    }
    setText(newText);
    setError(undefined);
    return true;
  }

  function parseText(recipeText: string): void {
    const recipe = parseRecipeText(recipeText);
    if (recipe.ingredients.length > 0) onParse(recipe);
    else setError(t(recipeText.trim() ? 'paste.errors.noIngredients' : 'paste.errors.empty'));
  }

  async function handlePaste(): Promise<void> {
    // A refused or failed read needs the same advice as an empty clipboard.
    const clipboardText = await documents.readClipboardText().catch(() => '');
    if (clipboardText.trim() === '') setError(t('paste.errors.emptyClipboard'));
    else if (text.trim() !== '') acceptText(`${text}\n${clipboardText}`);
    else if (acceptText(clipboardText)) parseText(clipboardText);
  }

  return (
    <Screen
      header={<StackHeader backIcon="close" title={t('paste.title')} />}
      footer={
        <>
          {/* Under the tall field, the error would be off a small screen. */}
          <FieldError message={error} />
          <Button
            variant="primary"
            label={t('paste.read')}
            trailingIcon="arrow-forward"
            onPress={() => parseText(text)}
          />
        </>
      }
    >
      <IntroCard
        illustration="bowl"
        title={t('paste.intro.title')}
        message={t('paste.intro.message')}
      >
        <Button
          variant="inverse"
          icon="clipboard-outline"
          label={t('paste.fromClipboard')}
          onPress={handlePaste}
        />
      </IntroCard>
      <TextField
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        autoCorrect={false}
        label={t('paste.field')}
        placeholder={t('paste.placeholder')}
        value={text}
        onChangeText={acceptText}
      />
    </Screen>
  );
}
