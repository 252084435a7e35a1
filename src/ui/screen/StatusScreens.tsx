// Whole-screen loading, error and not-found states.
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';

import { t } from '@/i18n/i18n';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { goBack } from './goBack';
import { ScreenFrame } from './ScreenFrame';

interface MessageScreenProps {
  header?: ReactNode;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

function MessageScreen({
  header,
  title,
  message,
  actionLabel,
  onAction,
}: MessageScreenProps): ReactNode {
  return (
    <ScreenFrame header={header}>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          padding: spacing.screenMargin,
        }}
      >
        <EmptyState illustration="bowl" title={title} message={message}>
          <Button variant="primary" label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScrollView>
    </ScreenFrame>
  );
}

export function LoadingScreen({ header }: { header?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <ScreenFrame header={header}>
      <ActivityIndicator
        size="large"
        color={colors.primaryStrong}
        aria-label={t('common.loading')}
        style={{ flex: 1 }}
      />
    </ScreenFrame>
  );
}

interface ErrorScreenProps {
  header?: ReactNode;
  kind: 'loadError' | 'crash';
  onRetry: () => void;
}

export function ErrorScreen({ header, kind, onRetry }: ErrorScreenProps): ReactNode {
  return (
    <MessageScreen
      header={header}
      title={t(`common.${kind}.title`)}
      message={t(`common.${kind}.message`)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <MessageScreen
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      actionLabel={t('common.notFound.action')}
      onAction={goBack}
    />
  );
}
