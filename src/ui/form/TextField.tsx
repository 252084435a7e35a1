import { type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme/ThemeProvider';
import { borderWidth, controlHeight, radius, spacing } from '@/theme/tokens';
import { getFontStyle, type TextVariant } from '@/theme/typography';

import { Column } from '../Layout';
import { Text } from '../Text';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onChange' | 'onFocus' | 'onBlur'
> {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field inside a table row: the row shows what the field is, and its error message. */
  isInline?: boolean;
  /** Draws no box until the field has focus or an error. */
  isBorderless?: boolean;
  error?: string;
  textVariant?: TextVariant;
  leading?: ReactNode;
  trailing?: ReactNode;
  flex?: number;
  onFocus?: () => void;
  onBlur?: () => void;
}

export function TextField({
  label,
  isInline,
  isBorderless,
  error,
  textVariant = 'bodyBold',
  leading,
  trailing,
  flex,
  textAlign,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark, sizeScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A placeholder is set in the regular weight, so that it does not look like a value.
  const { fontFamily, fontSize } = getFontStyle(
    props.multiline || !props.value ? 'body' : textVariant,
    sizeScale,
  );

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap="xs" flex={flex}>
      {!isInline && (
        <Text variant="label" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isBorderless && styles.borderless,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.5}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            isBorderless && styles.borderlessInput,
            { fontFamily, fontSize },
            // On Android, a centred or right-aligned input captures the drags that should scroll.
            Platform.OS !== 'android' && { textAlign },
          ]}
          {...props}
        />
        {trailing}
      </View>
      {!isInline && <FieldError message={error} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, sizeScale }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth: borderWidth.thin,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.surface,
  },
  borderless: {
    marginLeft: -spacing.sm,
    paddingHorizontal: spacing.sm - borderWidth.thin,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.text, boxShadow: `0px 0px 0px 1px ${colors.text}` },
  invalid: { borderColor: colors.danger, boxShadow: `0px 0px 0px 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: (controlHeight.field - 2 * borderWidth.outline) * sizeScale,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // The touch target extends above the box. Android's TextInput does not support hitSlop.
  borderlessInput: { marginTop: -spacing.md, paddingTop: spacing.md },
  multiline: { minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
