import type { PropsWithChildren, ReactNode } from 'react';
import {
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

import { deleteStarterLog, saveStarterLog, type StarterLogInput } from '@/commands/starterLogs';
import { t } from '@/i18n/i18n';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { useDiscardGuard } from '@/ui/form/useDiscardGuard';
import { Row } from '@/ui/Layout';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { goBack } from '@/ui/screen/goBack';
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
  const { showToast } = useOverlay();
  const markSaved = useDiscardGuard(useFormState({ control }).isDirty);

  function closeSheet(): void {
    markSaved();
    goBack();
  }

  async function handleSave({ baselineMm, ...fields }: LogFormOutput): Promise<void> {
    const input = { ...fields, id: editedLog?.id, starterId };
    const { isSuccess } = await runCommand(saveStarterLog, input, baselineMm);
    if (isSuccess) closeSheet();
  }

  // Other invalid fields take the focus. The time does not, and may be scrolled out of view.
  function handleInvalid(errors: FieldErrors<Values>): void {
    if (errors.loggedAt) showToast({ icon: 'alert-circle', message: t('editor.errors.summary') });
  }

  async function handleDelete(): Promise<void> {
    if (!editedLog) return;
    const { isSuccess } = await runCommand(deleteStarterLog, editedLog.id);
    if (!isSuccess) return;
    closeSheet();
    showToast({
      message: t('starter.history.deleted'),
      action: { label: t('common.undo'), onPress: () => runCommand(saveStarterLog, editedLog) },
    });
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
            onPress={handleSubmit(handleSave, handleInvalid)}
          />
        </Row>
      }
    >
      {children}
    </Sheet>
  );
}
