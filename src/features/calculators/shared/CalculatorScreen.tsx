import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { t } from '@/i18n/i18n';
import type { CalculatorName } from '@/lib/calculators/calculator';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Layout';
import { useOverlay } from '@/ui/overlay/useOverlay';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';
import { useIsKeyboardVisible } from '@/ui/screen/useIsKeyboardVisible';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import type { Calculation } from './calculation';
import { ResultCard } from './ResultCard';

const MIN_REGULAR_HEIGHT = 700;

interface CalculatorScreenProps extends PropsWithChildren {
  name: CalculatorName;
  calculation: Calculation;
  secondaryAction?: ReactNode;
}

/** The frame of every calculator: a fixed result above scrolling fields, and Save to recipe. */
export function CalculatorScreen({
  name,
  calculation,
  secondaryAction,
  children,
}: CalculatorScreenProps): ReactNode {
  const { showDialog } = useOverlay();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSmallScreen = isCompact || height < MIN_REGULAR_HEIGHT;
  // Above a small phone's keyboard there is room for the result and the fields only.
  const hasTitleAndFooter = !(isSmallScreen && isKeyboardVisible);

  function handleHelp(): void {
    showDialog({
      title: t(`calculators.${name}.title`),
      message: t(`calculators.${name}.explanation`),
      confirmLabel: t('calculators.helpDone'),
      cancelLabel: null,
    });
  }

  function handleSave(): void {
    Keyboard.dismiss();
    router.push({ pathname: '/save-calculation', params: { calculator: name } });
  }

  return (
    <Screen
      header={
        <>
          {hasTitleAndFooter && (
            <StackHeader
              overline={isCompact ? undefined : t(`calculators.${name}.overline`)}
              title={t(`calculators.${name}.${isCompact ? 'name' : 'title'}`)}
            >
              <IconButton icon="help" label={t('calculators.help')} onPress={handleHelp} />
            </StackHeader>
          )}
          <ResultCard calculation={calculation} isCompact={isSmallScreen || isKeyboardVisible} />
        </>
      }
      footer={
        hasTitleAndFooter && (
          <Row gap="md" align="stretch">
            {secondaryAction}
            <Button
              variant="primary"
              flex={1}
              label={t('calculators.save.action')}
              isDisabled={!calculation.saveOptions}
              onPress={handleSave}
            />
          </Row>
        )
      }
    >
      {children}
    </Screen>
  );
}
