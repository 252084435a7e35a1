import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Chip, CHIP_HIT_SLOP } from './Chip';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Keeps part of the next chip in view beside the selected one. */
const SCROLL_MARGIN = 80;

export interface ChipGroupProps<Value> {
  label: string;
  /** Shows `label` above the chips. Screen readers always read it. */
  isLabelVisible?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `stretch` fills the width; `scroll` is one row that runs to the screen's edges. */
  layout?: 'wrap' | 'stretch' | 'scroll';
}

/** A single choice among a few options. */
export function ChipGroup<Value>({
  label,
  isLabelVisible,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipGroupProps<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [chipEnds, setChipEnds] = useState<Record<string, number>>({});
  const selectedEnd = chipEnds[String(value)];

  useEffect(() => {
    if (selectedEnd === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedEnd + SCROLL_MARGIN - windowWidth) });
  }, [selectedEnd, windowWidth]);

  function handleChipLayout(key: string, { x, width }: LayoutRectangle): void {
    setChipEnds((ends) => ({ ...ends, [key]: x + width }));
  }

  const chips = (
    <Row role="radiogroup" aria-label={label} isWrapping={layout !== 'scroll'} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          isStretched={layout === 'stretch'}
          onPress={() => onChange(option.value)}
          onLayout={
            layout === 'scroll'
              ? ({ nativeEvent }) => handleChipLayout(String(option.value), nativeEvent.layout)
              : undefined
          }
        />
      ))}
    </Row>
  );

  return (
    <Column style={!isLabelVisible && styles.withoutLabel}>
      {isLabelVisible && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {layout === 'scroll' ? (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.scrollContent}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // hitSlop does not extend beyond the parent, so the row has room for it.
  chips: { paddingVertical: CHIP_HIT_SLOP },
  withoutLabel: { marginVertical: -CHIP_HIT_SLOP },
  scroll: { marginHorizontal: -spacing.screenMargin },
  scrollContent: { paddingHorizontal: spacing.screenMargin },
});
