import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { updateStarter } from '@/commands/starters';
import { t } from '@/i18n/i18n';
import type { StarterOverview } from '@/lib/starter/status';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

export function StarterActions({ starter, cycles }: StarterOverview): ReactNode {
  const runCommand = useRunCommand();
  const isCompact = useIsCompactLayout();
  const params = { starterId: starter.id };

  if (starter.isArchived) {
    return (
      <Button
        variant="primary"
        label={t('starter.archive.restore')}
        onPress={() => runCommand(updateStarter, starter.id, { isArchived: false })}
      />
    );
  }
  return (
    <Row gap="md" align="stretch">
      <Button
        flex={isCompact ? undefined : 1}
        label={t('starter.rise.log')}
        isDisabled={cycles.length === 0}
        onPress={() => router.push({ pathname: '/starter-rise', params })}
      />
      <Button
        variant="primary"
        flex={1}
        label={t('starter.feeding.log')}
        onPress={() => router.push({ pathname: '/starter-feeding', params })}
      />
    </Row>
  );
}
