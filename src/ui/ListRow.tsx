import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/theme';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { controlHeight, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'isRepeatable'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
  /** Defaults to a chevron on a pressable row; pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <Column flex={1}>
        <Text variant="bodyBold" color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

/** The last row of an editable list. */
export function AddRow({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <ListRow
      icon="add-circle"
      color="primaryStrong"
      title={label}
      trailing={null}
      isRepeatable
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ sizeScale }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: controlHeight.field * sizeScale,
    paddingVertical: 10,
  },
}));
