import type { ReactNode } from 'react';

import { openAlertSettings, requestAlertPermission } from '@/commands/alerts';
import { t } from '@/i18n/i18n';
import { useAlertStatus } from '@/state/alerts';
import { useRunCommand } from '@/state/useRunCommand';
import { Callout } from '@/ui/Callout';

/** Names the most serious obstacle to alerts, if there is one, and links to where it is fixed. */
export function AlertBanner(): ReactNode {
  const status = useAlertStatus();
  const runCommand = useRunCommand();
  if (!status || status.needsExplanation) return null;
  const { isGranted, hasRequestedPermission, blockedChannel, isExactAlarmAllowed } = status;

  if (!isGranted) {
    // iOS lists an app under Notifications only after it has asked once.
    const action = hasRequestedPermission
      ? {
          label: t('alerts.openSettings'),
          onPress: () => runCommand(openAlertSettings, 'notifications'),
        }
      : {
          label: t('alerts.explanation.confirm'),
          onPress: () => runCommand(requestAlertPermission),
        };
    return (
      <Callout
        tone="danger"
        icon="notifications-off-outline"
        title={t('alerts.denied.title')}
        message={t('alerts.denied.message')}
        action={action}
      />
    );
  }
  if (blockedChannel) {
    return (
      <Callout
        tone="danger"
        icon="notifications-off-outline"
        title={t('alerts.blocked.title')}
        message={t('alerts.blocked.message', { channel: t(`alerts.channels.${blockedChannel}`) })}
        action={{
          label: t('alerts.openSettings'),
          onPress: () => runCommand(openAlertSettings, blockedChannel),
        }}
      />
    );
  }
  if (isExactAlarmAllowed) return null;
  return (
    <Callout
      tone="accent"
      icon="alarm-outline"
      title={t('alerts.inexact.title')}
      message={t('alerts.inexact.message')}
      action={{
        label: t('alerts.inexact.action'),
        onPress: () => runCommand(openAlertSettings, 'exactAlarms'),
      }}
    />
  );
}
