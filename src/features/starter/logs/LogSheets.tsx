import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { listSelectableDays } from '@/lib/starter/logDays';
import type { StarterLog } from '@/lib/starter/starter';
import { useCurrentMinute } from '@/state/clock';
import { useStarterLog, useStarterLogsSince } from '@/state/starters';

import { FeedingForm } from './FeedingForm';
import { RiseForm } from './RiseForm';

type LogEditorProps = Pick<StarterLog, 'starterId' | 'type'> &
  Partial<Pick<StarterLog, 'id' | 'loggedAt'>>;

/** Loads the entries around a new or edited one, and shows the form for its type. */
function LogEditor({ starterId, type, id, loggedAt }: LogEditorProps): ReactNode {
  const now = useCurrentMinute();
  const time = loggedAt ?? now;
  const days = listSelectableDays(time, now);
  const query = useStarterLogsSince(starterId, Math.min(...days));
  const LogForm = type === 'feed' ? FeedingForm : RiseForm;

  return (
    <QueryBoundary query={query} isSheet>
      {(logs) => (
        <LogForm
          starterId={starterId}
          editedLog={logs.find((log) => log.id === id)}
          otherLogs={logs.filter((log) => log.id !== id)}
          days={days}
          initialTime={{ mode: id === undefined ? 'now' : 'earlier', time }}
        />
      )}
    </QueryBoundary>
  );
}

export function NewFeedingSheet(): ReactNode {
  const { starterId } = useLocalSearchParams<{ starterId: string }>();
  return <LogEditor starterId={starterId} type="feed" />;
}

export function NewRiseSheet(): ReactNode {
  const { starterId } = useLocalSearchParams<{ starterId: string }>();
  return <LogEditor starterId={starterId} type="rise" />;
}

export function EditLogSheet(): ReactNode {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const query = useStarterLog(logId);
  return (
    <QueryBoundary query={query} isSheet>
      {(log) => <LogEditor {...log} />}
    </QueryBoundary>
  );
}
