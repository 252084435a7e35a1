import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { deleteQuickTimer } from '@/commands/timers';
import { AlertBanner } from '@/components/AlertBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { CountdownCard } from '@/components/timer/CountdownCard';
import { TimerControls } from '@/components/timer/TimerControls';
import { useConfirmCancel } from '@/components/timer/useConfirmCancel';
import { t } from '@/i18n/i18n';
import { getTimerStatus, type Timer } from '@/lib/timer';
import { useClockValue } from '@/state/clock';
import { useTimer } from '@/state/timers';
import { useRunCommand } from '@/state/useRunCommand';
import { goBack } from '@/ui/screen/goBack';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';

function QuickTimer({ timer }: { timer: Timer }): ReactNode {
  const runCommand = useRunCommand();
  const confirmCancel = useConfirmCancel();
  const isDue = useClockValue((now) => getTimerStatus(timer, now) === 'due');

  function handleCancel(): void {
    confirmCancel(timer, goBack);
  }

  async function handleDone(): Promise<void> {
    const { isSuccess } = await runCommand(deleteQuickTimer, timer.id);
    if (isSuccess) goBack();
  }

  return (
    <Screen
      header={<StackHeader backIcon="chevron-down" title={t('timers.quickTimer.title')} />}
      footer={
        <TimerControls
          timer={timer}
          secondaryAction={{ label: t('common.cancel'), onPress: handleCancel }}
          onDone={isDue ? handleDone : handleCancel}
        />
      }
    >
      <CountdownCard title={timer.name} timer={timer} />
      <AlertBanner />
    </Screen>
  );
}

export function QuickTimerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTimer(id);
  return <QueryBoundary query={query}>{(timer) => <QuickTimer timer={timer} />}</QueryBoundary>;
}
