import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { deleteStarterLog, saveStarterLog, type StarterLogInput } from '@/commands/starterLogs';
import { t } from '@/i18n/i18n';
import { useRunCommand } from '@/state/useRunCommand';
import { useSaveAndClose } from '@/state/useSaveAndClose';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { useUndoToast } from '@/ui/overlay/useUndoToast';
import { Sheet } from '@/ui/screen/Sheet';

import type { LogFormProps } from './logFormProps';

export interface LogFormOutput extends Omit<StarterLogInput, 'starterId'> {
  /** The missing baseline of the feeding before a rise. */
  baselineMm?: number;
}

interface LogFormSheetProps<Values extends FieldValues>
  extends PropsWithChildren, Pick<LogFormProps, 'starterId' | 'editedLog'> {
  kind: 'feeding' | 'rise';
  form: UseFormReturn<Values, unknown, LogFormOutput>;
}

/** The sheet around a feeding or rise form, which saves or deletes the entry. */
export function LogFormSheet<Values extends FieldValues>({
  kind,
  form: { control, handleSubmit },
  starterId,
  editedLog,
  children,
}: LogFormSheetProps<Values>): ReactNode {
  const runCommand = useRunCommand();
  const showUndoToast = useUndoToast();
  const { saveAndClose } = useSaveAndClose(useFormState({ control }).isDirty);

  async function handleSave({ baselineMm, ...fields }: LogFormOutput): Promise<void> {
    const input = { ...fields, id: editedLog?.id, starterId };
    await saveAndClose(saveStarterLog, input, baselineMm);
  }

  async function handleDelete(): Promise<void> {
    if (!editedLog) return;
    const { isSuccess } = await saveAndClose(deleteStarterLog, editedLog.id);
    if (!isSuccess) return;
    showUndoToast(t('starter.history.deleted'), () => runCommand(saveStarterLog, editedLog));
  }

  return (
    <Sheet
      title={t(editedLog ? `starter.${kind}.edit` : `starter.${kind}.log`)}
      footer={
        <Row gap="md" align="stretch">
          {editedLog && <Button label={t('common.delete')} onPress={handleDelete} />}
          <Button
            variant="primary"
            flex={1}
            label={t(`starter.${kind}.save`)}
            onPress={handleSubmit(handleSave)}
          />
        </Row>
      }
    >
      {children}
    </Sheet>
  );
}
