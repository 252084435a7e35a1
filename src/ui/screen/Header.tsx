import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import type { TextVariant } from '@/theme/typography';

import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { goBack } from './goBack';

interface TitleProps {
  title?: string;
  /** The small uppercase line above the title. */
  overline?: string;
}

function Title({ title, overline, variant }: TitleProps & { variant: TextVariant }): ReactNode {
  return (
    <Column flex={1}>
      {Boolean(overline) && (
        <Text variant="label" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {overline}
        </Text>
      )}
      {Boolean(title) && (
        <Text role="heading" variant={variant} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      )}
    </Column>
  );
}

/** The header of a tab, with the Settings button. */
export function TabHeader(props: Required<TitleProps>): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Row gap="md">
      <Title variant={isCompact ? 'title' : 'titleLarge'} {...props} />
      <IconButton
        icon="settings-outline"
        label={t('common.settings')}
        onPress={() => router.push('/settings')}
      />
    </Row>
  );
}

interface StackHeaderProps extends TitleProps, PropsWithChildren {
  backIcon?: 'chevron-back' | 'chevron-down' | 'close';
}

/** The header of a pushed screen. Children are its icon buttons. */
export function StackHeader({
  backIcon = 'chevron-back',
  children,
  ...props
}: StackHeaderProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Row gap="md">
      <IconButton
        icon={backIcon}
        label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
        onPress={goBack}
      />
      <Title variant={isCompact ? 'bodyBold' : 'titleSmall'} {...props} />
      {children}
    </Row>
  );
}
