import type { ReactNode } from 'react';

import { type AlertStatus, openAlertSettings, sendTestAlert } from '@/commands/alerts';
import { AlertBanner } from '@/components/AlertBanner';
import { t } from '@/i18n/i18n';
import { useAlertStatus } from '@/state/alerts';
import { useRunCommand } from '@/state/useRunCommand';
import { Badge } from '@/ui/Badge';
import { ListCard } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { ListRow } from '@/ui/ListRow';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { Section } from '@/ui/Section';

function StatusBadge({ status }: { status: AlertStatus }): ReactNode {
  if (!status.isGranted) return <Badge tone="danger" label={t('settings.alerts.off')} />;
  if (status.blockedChannel || !status.isExactAlarmAllowed) {
    return <Badge tone="accent" label={t('settings.alerts.limited')} />;
  }
  return <Badge tone="timer" icon="checkmark" label={t('settings.alerts.on')} />;
}

export function AlertsSection(): ReactNode {
  const status = useAlertStatus();
  const runCommand = useRunCommand();
  const { showToast } = useOverlay();
  if (!status) return null;

  async function handleSendTest(): Promise<void> {
    const { isSuccess } = await runCommand(sendTestAlert);
    if (isSuccess) showToast({ message: t('settings.alerts.testSent') });
  }

  return (
    <Section title={t('settings.alerts.title')}>
      <ListCard>
        <ListRow
          icon="notifications-outline"
          title={t('settings.alerts.status')}
          trailing={
            <Column>
              <StatusBadge status={status} />
            </Column>
          }
        />
        {status.isGranted && (
          <ListRow
            icon="paper-plane-outline"
            title={t('settings.alerts.test')}
            onPress={handleSendTest}
          />
        )}
        {status.isBatteryOptimized && (
          <ListRow
            icon="battery-half-outline"
            title={t('settings.alerts.battery')}
            subtitle={t('settings.alerts.batteryHint')}
            onPress={() => runCommand(openAlertSettings, 'batteryOptimization')}
          />
        )}
        {status.hasPowerManager && (
          <ListRow
            icon="flash-outline"
            title={t('settings.alerts.powerManager')}
            subtitle={t('settings.alerts.powerManagerHint')}
            onPress={() => runCommand(openAlertSettings, 'powerManager')}
          />
        )}
      </ListCard>
      <AlertBanner />
    </Section>
  );
}
