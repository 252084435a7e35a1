import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AlertBanner } from '@/components/AlertBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { t } from '@/i18n/i18n';
import { assessHealth } from '@/lib/starter/health';
import { getStarterStatus } from '@/lib/starter/status';
import { getTipTopic } from '@/lib/starter/tips';
import { type StarterDetail, useStarterDetail } from '@/state/starters';
import { Button } from '@/ui/Button';
import { ListCard } from '@/ui/Card';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';

import { RiseGraphCard } from '../graph/RiseGraphCard';
import { LogRow } from '../logs/LogRow';
import { describeStarter } from '../starterText';
import { useStatusTime } from '../useStatusTime';
import { CareAdvice } from './CareAdvice';
import { StarterActions } from './StarterActions';
import { StarterMenuButton } from './StarterMenuButton';
import { StarterTools } from './StarterTools';
import { StatusCard } from './StatusCard';

const RECENT_LOG_COUNT = 5;

function RecentHistory({ detail, now }: { detail: StarterDetail; now: number }): ReactNode {
  const logs = detail.recentLogs.slice(-RECENT_LOG_COUNT).toReversed();
  if (logs.length === 0) return null;
  return (
    <Section title={t('starter.history.title')}>
      <ListCard>
        {logs.map((log) => (
          <LogRow key={log.id} log={log} referenceTime={now} />
        ))}
        <Button
          variant="link"
          size="minimum"
          label={t('starter.history.showAll')}
          onPress={() => router.push(`/starters/${detail.starter.id}/history`)}
        />
      </ListCard>
    </Section>
  );
}

function StarterDetailContent({ detail }: { detail: StarterDetail }): ReactNode {
  const now = useStatusTime([detail]);
  const { starter, cycles } = detail;
  const status = getStarterStatus(detail, now);
  const health = assessHealth(detail, now);

  return (
    <Screen
      header={
        <StackHeader overline={describeStarter(starter, now)} title={starter.name}>
          <StarterMenuButton starter={starter} />
        </StackHeader>
      }
      footer={<StarterActions starter={starter} cycles={cycles} />}
    >
      <StatusCard status={status} now={now} />
      <RiseGraphCard detail={detail} status={status} now={now} />
      {!starter.isArchived && (
        <>
          <AlertBanner />
          <CareAdvice health={health} />
          <StarterTools
            starter={starter}
            lastFeeding={cycles.at(-1)?.feeding}
            tipTopic={getTipTopic(health)}
          />
        </>
      )}
      <RecentHistory detail={detail} now={now} />
    </Screen>
  );
}

export function StarterDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStarterDetail(id);
  return (
    <QueryBoundary query={query}>
      {(detail) => <StarterDetailContent key={id} detail={detail} />}
    </QueryBoundary>
  );
}
