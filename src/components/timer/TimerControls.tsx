import type { ReactNode } from 'react';

import { updateTimer } from '@/commands/timers';
import { t } from '@/i18n/i18n';
import { getTimerStatus, isTimerRunning, type Timer } from '@/lib/timer';
import { useClockValue } from '@/state/clock';
import { useRunCommand } from '@/state/useRunCommand';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

interface TimerControlsProps {
  /** Undefined in an untimed stage, where the timer's buttons are disabled but keep their position. */
  timer: Timer | undefined;
  secondaryAction: { label: string; onPress: () => void };
  onDone: () => void;
}

/** The four footer buttons under a big timer. */
export function TimerControls({ timer, secondaryAction, onDone }: TimerControlsProps): ReactNode {
  const runCommand = useRunCommand();
  const hasIcons = !useIsCompactLayout();
  const status = useClockValue((now) => timer && getTimerStatus(timer, now));
  const isRunning = timer !== undefined && isTimerRunning(timer);
  const isStopped = timer !== undefined && !isRunning;
  const startLabel = t(status === 'paused' ? 'timers.resume' : 'timers.start');
  const toggleIcon = isRunning ? 'pause' : 'play';

  function handleAction(type: 'start' | 'pause' | 'extend'): void {
    if (timer) void runCommand(updateTimer, timer.id, { type });
  }

  return (
    <>
      <Row gap="md" align="stretch">
        <Button
          flex={1}
          size="minimum"
          label={t('timers.extend')}
          isRepeatable
          isDisabled={!timer}
          onPress={() => handleAction('extend')}
        />
        <Button flex={1} size="minimum" {...secondaryAction} />
      </Row>
      <Row gap="md" align="stretch">
        <Button
          flex={1}
          size="largeButton"
          variant={isStopped ? 'primary' : 'secondary'}
          icon={hasIcons ? toggleIcon : undefined}
          label={isRunning ? t('timers.pause') : startLabel}
          isDisabled={!timer || status === 'due'}
          onPress={() => handleAction(isRunning ? 'pause' : 'start')}
        />
        <Button
          flex={1}
          size="largeButton"
          variant={isStopped ? 'secondary' : 'primary'}
          trailingIcon={hasIcons ? 'arrow-forward' : undefined}
          label={t('timers.done')}
          onPress={onDone}
        />
      </Row>
    </>
  );
}
