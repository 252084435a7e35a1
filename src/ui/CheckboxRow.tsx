import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeProvider';
import { borderWidth, radius, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  value: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckboxRow({ label, value, isChecked, onToggle }: CheckboxRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={`${label}, ${value}`}
      aria-checked={isChecked}
      isRepeatable
      onPress={onToggle}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" color="onFill" />}
      </View>
      <Row flex={1} justify="space-between" isWrapping style={styles.text}>
        <Text variant="instructionBold" style={styles.label}>
          {label}
        </Text>
        <Text variant="number">{value}</Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.betweenCards,
    paddingVertical: spacing.betweenCards,
  },
  box: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.checkbox,
    borderWidth: borderWidth.outline,
    borderColor: isDark ? colors.fieldOutline : colors.outline,
  },
  checkedBox: { backgroundColor: colors.timer },
  text: { rowGap: 0 },
  label: { flexGrow: 1, flexBasis: 80 },
}));
