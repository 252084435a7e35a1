import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { groupLogsByDay, type LogDay } from '@/lib/starter/logDays';
import { useCurrentMinute } from '@/state/clock';
import { useStarterDetail, useStarterLogsSince } from '@/state/starters';
import { Button } from '@/ui/Button';
import { ListCard } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/Layout';
import { StackHeader } from '@/ui/screen/Header';
import { ListScreen } from '@/ui/screen/ListScreen';
import { Text } from '@/ui/Text';

import { LogRow } from './LogRow';

function DayCard({ day, logs }: LogDay): ReactNode {
  const { formatPastDay } = useFormatter();
  const now = useCurrentMinute();
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="textSecondary">
        {formatPastDay(day, now)}
      </Text>
      <ListCard>
        {logs.map((log) => (
          <LogRow key={log.id} log={log} referenceTime={day} />
        ))}
      </ListCard>
    </Column>
  );
}

export function HistoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const starterName = useStarterDetail(id).data?.starter.name;
  const query = useStarterLogsSince(id, 0);
  const header = <StackHeader overline={starterName} title={t('starter.history.title')} />;

  return (
    <QueryBoundary query={query} header={header}>
      {(logs) => (
        <ListScreen
          header={header}
          data={groupLogsByDay(logs)}
          keyExtractor={({ day }) => String(day)}
          renderItem={({ item }) => <DayCard {...item} />}
          ListEmptyComponent={
            <EmptyState
              illustration="jar"
              title={t('starter.history.empty')}
              message={t('starter.history.emptyMessage')}
            >
              <Button
                label={t('starter.feeding.log')}
                onPress={() =>
                  router.push({ pathname: '/starter-feeding', params: { starterId: id } })
                }
              />
            </EmptyState>
          }
        />
      )}
    </QueryBoundary>
  );
}
