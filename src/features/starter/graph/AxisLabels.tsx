import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import type { DeviceLocale } from '@/i18n/deviceLocale';
import { useFormatter } from '@/i18n/FormatterProvider';
import { getFontStyle } from '@/theme/typography';
import { Text } from '@/ui/Text';

import { type GraphLayout, TIME_LABEL_WIDTH } from './graphLayout';

// The plot's margins are fixed, so its labels keep their base size. The summary below it scales.
const LABEL_FONT = getFontStyle('micro', 1);

/** The coarsest format that tells the ticks apart. */
function getTickFormat(
  ticks: readonly Date[],
  { is24HourClock }: DeviceLocale,
): Intl.DateTimeFormatOptions {
  if (ticks.some((tick) => tick.getHours() !== 0)) {
    // Without its minutes, "Wed 12" would read as a date.
    return { weekday: 'short', hour: 'numeric', minute: is24HourClock ? '2-digit' : undefined };
  }
  if (ticks.length > 1 && ticks.every((tick) => tick.getDate() === 1)) {
    return { month: 'short', year: 'numeric' };
  }
  return { month: 'short', day: 'numeric' };
}

function Label({ text, style }: { text: string; style: TextStyle }): ReactNode {
  return (
    <Text
      color="textSecondary"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, style]}
    >
      {text}
    </Text>
  );
}

export function AxisLabels({ layout }: { layout: GraphLayout }): ReactNode {
  const { locale, formatDateTime, formatPercent } = useFormatter();
  const { xScale, yScale, timeTicks, riseTicks } = layout;
  const tickFormat = getTickFormat(timeTicks, locale);

  return (
    <>
      {riseTicks.map((risePct) => (
        <Label
          key={risePct}
          text={formatPercent(risePct)}
          style={{ top: yScale(risePct) - LABEL_FONT.lineHeight / 2 }}
        />
      ))}
      {timeTicks.map((tick) => (
        <Label
          key={tick.getTime()}
          text={formatDateTime(tick.getTime(), tickFormat)}
          style={{ bottom: 0, left: xScale(tick) - TIME_LABEL_WIDTH / 2, width: TIME_LABEL_WIDTH }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: { ...LABEL_FONT, position: 'absolute', textAlign: 'center' },
});
