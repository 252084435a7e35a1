import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCountdown } from '@/i18n/durations';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import {
  getDueAt,
  getRemainingSec,
  isTimerRunning,
  type Timer,
  type TimerStatus,
} from '@/lib/timer';
import { useClockValue, useCurrentMinute } from '@/state/clock';
import { FittedNumber } from '@/ui/FittedNumber';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { TimerRing } from './TimerRing';

const DIAL_SIZE = 220;

/** The countdown inside its ring. Tapping it edits the remaining time. */
export function TimerDial({ timer, status }: { timer: Timer; status: TimerStatus }): ReactNode {
  const { formatDayAndTime } = useFormatter();
  const currentMinute = useCurrentMinute();
  const countdown = useClockValue((now) => formatCountdown(getRemainingSec(timer, now)));
  const statusText = t(`timers.dial.${status}`);
  const endText = isTimerRunning(timer)
    ? t(status === 'due' ? 'timers.dial.ended' : 'timers.dial.ends', {
        time: formatDayAndTime(getDueAt(timer), currentMinute),
      })
    : t('timers.dial.change');

  return (
    <Touchable
      aria-label={`${statusText} ${countdown}. ${endText}. ${t('timers.dial.edit')}`}
      onPress={() => router.push({ pathname: '/remaining-time', params: { timerId: timer.id } })}
    >
      <TimerRing timer={timer} size={DIAL_SIZE} />
      <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.face]}>
        <Text variant="label" allowFontScaling={false}>
          {statusText}
        </Text>
        <FittedNumber variant="numberLarge" align="center">
          {countdown}
        </FittedNumber>
        <Text variant="caption" align="center" allowFontScaling={false}>
          {endText}
        </Text>
        <Icon name="create-outline" size={18} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: { gap: 2, paddingHorizontal: 32, paddingTop: 18 },
});
