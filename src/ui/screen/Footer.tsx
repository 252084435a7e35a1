import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n/i18n';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { borderWidth, spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { useToastInset } from '../overlay/useToastInset';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The fixed bar of main actions. With the keyboard open it adds Next and Done, which keypads lack. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const handleLayout = useToastInset();
  const paddingBottom = isKeyboardVisible ? 0 : Math.max(insets.bottom, spacing.screenMargin);

  return (
    <View onLayout={handleLayout} style={[styles.footer, { paddingBottom }]}>
      {Boolean(children) && (
        <Column gap="md" style={styles.actions}>
          {children}
        </Column>
      )}
      {isKeyboardVisible && (
        <Row justify="space-between">
          <Button
            variant="link"
            size="minimum"
            isRepeatable
            label={t('common.keyboard.next')}
            aria-label={t('common.keyboard.nextLabel')}
            onPress={() => KeyboardController.setFocusTo('next')}
          />
          <Button
            variant="link"
            size="minimum"
            label={t('common.keyboard.done')}
            aria-label={t('common.keyboard.doneLabel')}
            onPress={() => KeyboardController.dismiss()}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: spacing.screenMargin,
    borderTopWidth: borderWidth.outline,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  actions: { paddingTop: spacing.betweenCards },
}));
