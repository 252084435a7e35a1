import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { clamp } from '@/lib/math';
import type { RisePoint } from '@/lib/starter/cycles';
import { findNearestPoint, type RiseSeries } from '@/lib/starter/graph';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { borderWidth, radius, spacing } from '@/theme/tokens';
import { Text } from '@/ui/Text';

import { formatRise } from '../starterText';
import { PLOT_BOTTOM } from './graphLayout';
import type { GraphPartProps } from './GraphPlot';

const DOT_SIZE = 14;
/** A drag belongs to the graph or to the scroll view, by which axis reaches this distance first. */
const DRAG_THRESHOLD = 8;

function describePoint(
  formatter: Formatter,
  series: RiseSeries,
  point: RisePoint,
  now: number,
): string {
  const percent = formatRise(formatter, point.risePct);
  if (series.kind === 'trend') {
    return t('starter.graph.peak', { percent, date: formatter.formatDate(point.time, now) });
  }
  const time = formatter.formatDayAndTime(point.time, now);
  const isFeeding = point.risePct === 0 && series.feedingTimes.includes(point.time);
  return isFeeding
    ? t('starter.graph.feeding', { time })
    : t('starter.graph.reading', { percent, time });
}

/** The touch layer. It holds the selection, so that dragging does not redraw the plot under it. */
export function GraphCursor({ series, layout, now }: GraphPartProps & { now: number }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const [selectedTime, setSelectedTime] = useState<number>();
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const { width, xScale, yScale } = layout;
  const point = series.points.findLast(({ time }) => time === selectedTime);
  const pointX = xScale(point?.time ?? now);

  function handleTouch({ x }: { x: number }): void {
    setSelectedTime(findNearestPoint(series.points, xScale.invert(x).getTime())?.time);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(handleTouch);
  const tapGesture = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleTouch);

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {point && (
          <>
            <View style={[styles.rule, { left: pointX }]} />
            <View style={[styles.dot, { left: pointX, top: yScale(point.risePct) }]} />
            <View
              onLayout={({ nativeEvent }) => setTooltipWidth(nativeEvent.layout.width)}
              style={[
                styles.tooltip,
                {
                  transform: [
                    { translateX: clamp(pointX - tooltipWidth / 2, 0, width - tooltipWidth) },
                  ],
                },
              ]}
            >
              <Text variant="micro" color="background" maxFontSizeMultiplier={1.2}>
                {describePoint(formatter, series, point, now)}
              </Text>
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rule: {
    position: 'absolute',
    top: spacing.md,
    height: PLOT_BOTTOM - spacing.md,
    width: borderWidth.outline,
    marginLeft: -borderWidth.outline / 2,
    backgroundColor: colors.text,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: borderWidth.outline,
    borderColor: colors.text,
    backgroundColor: colors.accent,
  },
  tooltip: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.text,
  },
}));
