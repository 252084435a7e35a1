import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { startBatch } from '@/commands/batches';
import { useOpenNewBake } from '@/components/timer/useOpenNewBake';
import { t } from '@/i18n/i18n';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';

import type { BatchProps } from './BatchCard';

export function BatchActions({ dough, batchIndex, bake }: BatchProps): ReactNode {
  const runCommand = useRunCommand();
  const openNewBake = useOpenNewBake();

  async function handleStart(): Promise<void> {
    const { value: entry } = await runCommand(startBatch, dough, batchIndex);
    if (entry) openNewBake(entry);
  }

  if (!bake) {
    return (
      <Button
        variant="primary"
        size="largeButton"
        icon="play"
        label={t('production.batch.start', { position: batchIndex + 1 })}
        onPress={handleStart}
      />
    );
  }

  // A sheet that is used daily starts a batch while the previous day's bake is still proofing.
  return (
    <Row gap="md" align="stretch">
      <Button
        isGuardedOnMount
        size="largeButton"
        label={t('production.batch.startAgain')}
        onPress={handleStart}
      />
      <Button
        variant="primary"
        size="largeButton"
        flex={1}
        isGuardedOnMount
        label={t('common.open')}
        aria-label={t('production.batch.openBake')}
        onPress={() => router.push(`/bakes/${bake.id}`)}
      />
    </Row>
  );
}
