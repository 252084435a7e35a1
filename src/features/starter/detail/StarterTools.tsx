import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { updateStarter } from '@/commands/starters';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { Starter, StarterLog } from '@/lib/starter/starter';
import type { TipTopic } from '@/lib/starter/tips';
import { useRunCommand } from '@/state/useRunCommand';
import { ListCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

import { describeMeasurements } from '../logs/logText';
import { useRepeatFeeding } from '../useRepeatFeeding';

function FridgeRow({ starter }: { starter: Starter }): ReactNode {
  const { formatQuantity } = useFormatter();
  const runCommand = useRunCommand();
  if (starter.storageLocation === 'fridge') {
    const duration = formatQuantity(starter.feedIntervalHr, 'hours');
    return (
      <ListRow
        icon="sunny-outline"
        title={t('starter.fridge.moveOut')}
        subtitle={t('starter.fridge.interval', { duration })}
        trailing={null}
        onPress={() => runCommand(updateStarter, starter.id, { storageLocation: 'counter' })}
      />
    );
  }
  return (
    <ListRow
      icon="snow-outline"
      title={t('starter.fridge.moveIn')}
      subtitle={t('starter.fridge.weekly')}
      trailing={null}
      onPress={() => runCommand(updateStarter, starter.id, { storageLocation: 'fridge' })}
    />
  );
}

interface StarterToolsProps {
  starter: Starter;
  lastFeeding: StarterLog | undefined;
  tipTopic: TipTopic;
}

export function StarterTools({ starter, lastFeeding, tipTopic }: StarterToolsProps): ReactNode {
  const formatter = useFormatter();
  const repeatFeeding = useRepeatFeeding(starter.id);
  return (
    <ListCard>
      {lastFeeding && (
        <ListRow
          icon="repeat"
          title={t('starter.feeding.repeat')}
          subtitle={describeMeasurements(formatter, lastFeeding)}
          trailing={null}
          onPress={repeatFeeding}
        />
      )}
      <ListRow
        icon="scale-outline"
        title={t('starter.build.title')}
        subtitle={t('starter.build.description')}
        onPress={() =>
          router.push({ pathname: '/starter-build', params: { starterId: starter.id } })
        }
      />
      <FridgeRow starter={starter} />
      <ListRow
        icon="bulb-outline"
        title={t('starter.tips.title')}
        subtitle={t('starter.tips.description')}
        onPress={() => router.push({ pathname: '/starters/tips', params: { topic: tipTopic } })}
      />
      <ListRow
        icon="medkit-outline"
        title={t('starter.tips.troubleshooting')}
        subtitle={t('starter.tips.troubleshootingDescription')}
        onPress={() => router.push('/starters/troubleshooting')}
      />
    </ListCard>
  );
}
