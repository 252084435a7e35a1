import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import { deleteNote, saveNote } from '@/commands/notes';
import { QueryBoundary } from '@/components/QueryBoundary';
import { createOptionalNumberSchema, createTextSchema } from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { createNumberInput, type NumberInput } from '@/i18n/numberInput';
import { KITCHEN_TEMP_C_RANGE, MAX_TEXT_LENGTH } from '@/lib/limits';
import type { Note } from '@/lib/recipe';
import { useNote } from '@/state/recipes';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { FormNumberField, FormTextField } from '@/ui/form/FormFields';
import { useDiscardGuard } from '@/ui/form/useDiscardGuard';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { Row } from '@/ui/Layout';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { goBack } from '@/ui/screen/goBack';
import { Sheet } from '@/ui/screen/Sheet';

type NoteContent = Pick<Note, 'text' | 'ambientTempC'>;

function createNoteSchema(
  formatter: Formatter,
): z.ZodType<NoteContent, { text: string; ambientTempC: NumberInput }> {
  return z.object({
    text: createTextSchema(MAX_TEXT_LENGTH).min(1, t('recipes.notes.required')),
    ambientTempC: createOptionalNumberSchema(formatter, KITCHEN_TEMP_C_RANGE),
  });
}

function NoteForm({ recipeId, note }: { recipeId: string; note?: Note }): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const { showToast } = useOverlay();
  const { control, handleSubmit } = useValidatedForm(createNoteSchema, {
    text: note?.text ?? '',
    ambientTempC: createNumberInput(formatter, note?.ambientTempC, 'temperature'),
  });
  const markSaved = useDiscardGuard(useFormState({ control }).isDirty);

  async function handleSave(content: NoteContent): Promise<void> {
    const { isSuccess } = await runCommand(saveNote, { ...note, recipeId, ...content });
    if (!isSuccess) return;
    markSaved();
    goBack();
  }

  async function handleDelete(deletedNote: Note): Promise<void> {
    const { isSuccess } = await runCommand(deleteNote, deletedNote.id);
    if (!isSuccess) return;
    markSaved();
    goBack();
    showToast({
      message: t('recipes.notes.deleted'),
      action: { label: t('common.undo'), onPress: () => runCommand(saveNote, deletedNote) },
    });
  }

  return (
    <Sheet
      title={t(note ? 'recipes.notes.edit' : 'recipes.notes.add')}
      footer={
        <Row gap="md" align="stretch">
          {note && <Button label={t('common.delete')} onPress={() => handleDelete(note)} />}
          <Button
            variant="primary"
            flex={1}
            label={t('recipes.notes.save')}
            onPress={handleSubmit(handleSave)}
          />
        </Row>
      }
    >
      <FormTextField
        control={control}
        name="text"
        multiline
        autoFocus={!note}
        label={t('recipes.notes.text')}
        placeholder={t('recipes.notes.placeholder')}
      />
      <FormNumberField
        control={control}
        name="ambientTempC"
        quantity="temperature"
        label={t('recipes.notes.ambientTemp')}
      />
    </Sheet>
  );
}

export function NewNoteSheet(): ReactNode {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  return <NoteForm recipeId={recipeId} />;
}

export function EditNoteSheet(): ReactNode {
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  const query = useNote(noteId);
  return (
    <QueryBoundary query={query} isSheet>
      {(note) => <NoteForm recipeId={note.recipeId} note={note} />}
    </QueryBoundary>
  );
}
