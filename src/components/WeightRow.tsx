import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/i18n/FormatterProvider';
import type { ColorName } from '@/theme/theme';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

interface WeightRowProps {
  name: string;
  description?: string;
  grams: number;
  /** Shown before the weight. */
  bakersPct?: number;
  /** Shown before the weight with an arrow, for a preview of a change. */
  previousGrams?: number;
  color?: ColorName;
}

/** One line of a formula, for use inside a ListCard. */
export function WeightRow({
  name,
  description,
  grams,
  bakersPct,
  previousGrams,
  color,
}: WeightRowProps): ReactNode {
  const { formatPercent, formatValue, formatWeight } = useFormatter();
  const percentText = bakersPct === undefined ? undefined : formatPercent(bakersPct);

  return (
    <Row
      accessible
      role="group"
      aria-label={[name, percentText, formatWeight(grams), description].filter(Boolean).join(', ')}
      isWrapping
      style={styles.row}
    >
      <Column style={styles.name}>
        <Text variant="bodyBold" color={color}>
          {name}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
      <Row gap="xs" style={styles.figures}>
        {percentText !== undefined && (
          <Text variant="captionBold" color="textSecondary">
            {percentText}
          </Text>
        )}
        {previousGrams !== undefined && (
          <>
            <Text variant="captionBold" color="textSecondary">
              {formatValue(previousGrams, 'weight')}
            </Text>
            <Icon name="arrow-forward" size={13} color="textSecondary" />
          </>
        )}
        <Text variant="numberSmall" color={color} align="right" style={styles.weight}>
          {formatWeight(grams)}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9, rowGap: 0 },
  name: { flexGrow: 1, flexBasis: 100 },
  figures: { marginLeft: 'auto' },
  weight: { minWidth: 82, paddingLeft: 6 },
});
