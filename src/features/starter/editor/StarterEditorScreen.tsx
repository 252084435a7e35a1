import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { createStarter, updateStarter } from '@/commands/starters';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { listSelectableDays } from '@/lib/starter/logDays';
import type { Starter } from '@/lib/starter/starter';
import { useCurrentMinute } from '@/state/clock';
import { useStarterDetail } from '@/state/starters';
import { useRunCommand } from '@/state/useRunCommand';
import { useSaveAndClose } from '@/state/useSaveAndClose';
import { Button } from '@/ui/Button';
import { FormTextField } from '@/ui/form/FormFields';
import { useValidatedForm } from '@/ui/form/useValidatedForm';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';

import { PastTimeField } from '../PastTimeField';
import { CultureFields, ScheduleFields } from './StarterFields';
import { createStarterSchema, createStarterValues, type StarterFormOutput } from './starterForm';

function StarterEditor({ starter }: { starter?: Starter }): ReactNode {
  const formatter = useFormatter();
  const runCommand = useRunCommand();
  const [openedAt] = useState(useCurrentMinute());
  const { control, handleSubmit } = useValidatedForm(
    () => createStarterSchema(formatter, { starter, openedAt }),
    createStarterValues(formatter, { starter, openedAt }),
  );
  const { saveAndClose, markSaved } = useSaveAndClose(useFormState({ control }).isDirty);

  async function handleCreate({ content, lastFedAt }: StarterFormOutput): Promise<void> {
    const { value: starterId } = await runCommand(createStarter, content, lastFedAt);
    if (starterId === undefined) return;
    markSaved();
    router.replace(`/starters/${starterId}`);
  }

  const handleSave = handleSubmit((output) =>
    starter ? saveAndClose(updateStarter, starter.id, output.content) : handleCreate(output),
  );

  return (
    <Screen
      header={
        <StackHeader
          backIcon="close"
          overline={starter && t('starter.form.edit')}
          title={starter?.name ?? t('starter.form.new')}
        />
      }
      footer={<Button variant="primary" label={t('common.save')} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('starter.form.name')}
        placeholder={t('starter.form.namePlaceholder')}
      />
      {!starter && (
        <PastTimeField
          control={control}
          name="lastFedAt"
          modes={['now', 'earlier', 'never']}
          modeLabel={t('starter.form.lastFed')}
          timeLabel={t('starter.feeding.time')}
          days={listSelectableDays(openedAt, openedAt)}
        />
      )}
      <CultureFields control={control} />
      <ScheduleFields control={control} />
    </Screen>
  );
}

export function NewStarterScreen(): ReactNode {
  return <StarterEditor />;
}

export function EditStarterScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStarterDetail(id);
  return (
    <QueryBoundary query={query}>
      {({ starter }) => <StarterEditor starter={starter} />}
    </QueryBoundary>
  );
}
