import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { StarterStatus } from '@/lib/starter/status';
import { Badge } from '@/ui/Badge';
import { HighlightCard } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

import { FeedingDue } from '../FeedingDue';
import { StarterJar } from '../StarterJar';
import { describePhase, formatHeadline } from '../starterText';

export function StatusCard({ status, now }: { status: StarterStatus; now: number }): ReactNode {
  const formatter = useFormatter();
  const isCompact = useIsCompactLayout();
  return (
    <HighlightCard tone={status.phase === 'refrigerated' ? 'timer' : 'accent'}>
      <Row>
        <Column flex={1} gap="xs">
          <Text variant="label">{describePhase(status, now)}</Text>
          <Text variant="title">{formatHeadline(formatter, status, now)}</Text>
          {status.forecast?.isLowConfidence && <Badge label={t('starter.status.roughGuess')} />}
          <FeedingDue status={status} now={now} variant="bodyBold" />
        </Column>
        {!isCompact && <StarterJar risePct={status.latestRisePct} height={112} />}
      </Row>
    </HighlightCard>
  );
}
