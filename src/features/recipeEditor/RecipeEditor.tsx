import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';

import { createRecipeWithNote } from '@/commands/pastedRecipes';
import { createRecipe, updateRecipe } from '@/commands/recipes';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { CATEGORIES, type RecipeContent } from '@/lib/recipe';
import type { ImportedRecipe } from '@/lib/recipeImport/importedRecipe';
import { useRunCommand } from '@/state/useRunCommand';
import { FieldRow } from '@/ui/form/FieldRow';
import { FormChipGroup, FormNumberField, FormTextField } from '@/ui/form/FormFields';
import { useDiscardGuard } from '@/ui/form/useDiscardGuard';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { goBack } from '@/ui/screen/goBack';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';

import { EditorFooter } from './EditorFooter';
import { createRecipeValues, type RecipeDraft } from './form/formValues';
import { createRecipeSchema } from './form/recipeSchema';
import { FormulaPreviewProvider } from './FormulaPreview';
import { IngredientsSection } from './ingredients/IngredientsSection';
import { formatPasteNote } from './paste/pastedDraft';
import { PasteSummary, UnparsedLinesSection } from './paste/PasteSummary';
import { StagesSection } from './stages/StagesSection';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: t(`recipes.categories.${value}`),
}));

interface RecipeEditorProps {
  draft: RecipeDraft;
  /** The recipe to update. Without it, saving creates a recipe and opens it. */
  recipeId?: string;
  /** The parser's result, when `draft` comes from pasted text. */
  pastedRecipe?: ImportedRecipe;
}

export function RecipeEditor({ draft, recipeId, pastedRecipe }: RecipeEditorProps): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const [initialValues] = useState(() => createRecipeValues(formatter, draft));
  const form = useValidatedForm(createRecipeSchema, initialValues);
  const { control, handleSubmit } = form;
  const markSaved = useDiscardGuard(
    useFormState({ control }).isDirty || pastedRecipe !== undefined,
  );

  async function handleCreate(content: RecipeContent): Promise<void> {
    const { value: newId } = pastedRecipe
      ? await runCommand(createRecipeWithNote, content, formatPasteNote(pastedRecipe))
      : await runCommand(createRecipe, content);
    if (newId === undefined) return;
    markSaved();
    router.replace(`/recipes/${newId}`);
  }

  async function handleUpdate(id: string, content: RecipeContent): Promise<void> {
    const { isSuccess } = await runCommand(updateRecipe, id, content);
    if (!isSuccess) return;
    markSaved();
    goBack();
  }

  const handleSave = handleSubmit((content) =>
    recipeId === undefined ? handleCreate(content) : handleUpdate(recipeId, content),
  );

  return (
    <FormProvider {...form}>
      <FormulaPreviewProvider>
        <Screen
          header={
            recipeId === undefined ? (
              <StackHeader
                backIcon="close"
                title={t(pastedRecipe ? 'paste.editorTitle' : 'editor.new')}
              />
            ) : (
              <StackHeader backIcon="close" overline={t('editor.edit')} title={draft.name} />
            )
          }
          footer={<EditorFooter onSave={handleSave} />}
        >
          {pastedRecipe && <PasteSummary unparsedLines={pastedRecipe.unparsedLines} />}
          <FormTextField
            control={control}
            name="name"
            label={t('editor.name')}
            placeholder={t('editor.namePlaceholder')}
          />
          <FormChipGroup
            control={control}
            name="category"
            label={t('recipes.category')}
            layout="scroll"
            options={CATEGORY_OPTIONS}
          />
          <IngredientsSection />
          {pastedRecipe && <UnparsedLinesSection unparsedLines={pastedRecipe.unparsedLines} />}
          <StagesSection />
          <Section title={t('editor.details')}>
            <FieldRow>
              <FormTextField
                control={control}
                name="yieldNote"
                label={t('editor.yield')}
                placeholder={t('editor.yieldPlaceholder')}
              />
              <FormNumberField
                control={control}
                name="doughTempC"
                quantity="temperature"
                label={t('editor.doughTemp')}
              />
            </FieldRow>
            <FormTextField
              control={control}
              name="equipment"
              label={t('editor.equipment')}
              placeholder={t('editor.equipmentPlaceholder')}
            />
          </Section>
        </Screen>
      </FormulaPreviewProvider>
    </FormProvider>
  );
}
