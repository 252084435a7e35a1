import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { deleteFinishedBake, saveFinishedBake } from '@/commands/bakes';
import { QueryBoundary } from '@/components/QueryBoundary';
import { t } from '@/i18n/i18n';
import type { Bake } from '@/lib/bake';
import { listLoggedStages } from '@/lib/bulk/loggedStage';
import { useFinishedBake } from '@/state/bakes';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Column } from '@/ui/Layout';
import { useUndoToast } from '@/ui/overlay/useUndoToast';
import { goBack } from '@/ui/screen/goBack';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { ReadingList } from '../bulk/ReadingList';
import { RiseChart } from '../bulk/RiseChart';
import { FinishedBakeCard } from './FinishedBakeCard';
import { StageTimes } from './StageTimes';

function FinishedBake({ bake }: { bake: Bake }): ReactNode {
  const runCommand = useRunCommand();
  const showUndoToast = useUndoToast();
  const loggedStages = listLoggedStages(bake);

  async function handleDelete(): Promise<void> {
    const { isSuccess } = await runCommand(deleteFinishedBake, bake.id);
    if (!isSuccess) return;
    goBack();
    showUndoToast(t('bake.finished.deleted'), () => runCommand(saveFinishedBake, bake));
  }

  return (
    <Screen
      header={
        <StackHeader overline={t('bake.finished.title')} title={bake.name}>
          <IconButton
            icon="trash-outline"
            label={t('bake.finished.delete')}
            onPress={handleDelete}
          />
        </StackHeader>
      }
      footer={
        <Button
          variant="primary"
          label={t(bake.rating === undefined ? 'bake.finished.rate' : 'bake.finished.edit')}
          onPress={() => router.push(`/finished-bakes/${bake.id}/edit`)}
        />
      }
    >
      <FinishedBakeCard bake={bake} />
      {bake.note !== undefined && (
        <Card>
          <Column gap="xs">
            <Text variant="label" color="textSecondary">
              {t('bake.review.note')}
            </Text>
            <Text>{bake.note}</Text>
          </Column>
        </Card>
      )}
      <Section title={t('bake.finished.stageTimes')}>
        <StageTimes loggedStages={loggedStages} />
      </Section>
      {loggedStages
        .filter(({ log }) => log.readings?.length)
        .map((bulk) => (
          <Section
            key={bulk.stage.id}
            title={t('bake.finished.readings', { stageTitle: bulk.stage.title })}
          >
            <RiseChart bulk={bulk} />
            <ReadingList log={bulk.log} />
          </Section>
        ))}
    </Screen>
  );
}

export function FinishedBakeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFinishedBake(id);
  return <QueryBoundary query={query}>{(bake) => <FinishedBake bake={bake} />}</QueryBoundary>;
}
