import { useEffect, useEffectEvent } from 'react';

import { markExplanationShown, requestAlertPermission } from '@/commands/alerts';
import { t } from '@/i18n/i18n';
import { useAlertStatus } from '@/state/alerts';
import { useRunCommand } from '@/state/useRunCommand';
import { useOverlay } from '@/ui/overlay/useOverlay';

/** Asks for notification permission, with a reason, the first time that something could alert. */
export function useAlertExplanation(): void {
  const needsExplanation = useAlertStatus()?.needsExplanation;
  const runCommand = useRunCommand();
  const { showDialog } = useOverlay();

  const showExplanation = useEffectEvent(() =>
    showDialog({
      title: t('alerts.explanation.title'),
      message: t('alerts.explanation.message'),
      confirmLabel: t('alerts.explanation.confirm'),
      cancelLabel: t('alerts.explanation.cancel'),
      onConfirm: () => runCommand(requestAlertPermission),
      onCancel: () => runCommand(markExplanationShown),
    }),
  );

  useEffect(() => {
    if (needsExplanation) showExplanation();
  }, [needsExplanation]);
}
