import type { ReactNode } from 'react';

import type { DatabaseQuery } from '@/state/useDatabaseQuery';
import { StackHeader } from '@/ui/screen/Header';
import { ErrorScreen, LoadingScreen, NotFoundScreen } from '@/ui/screen/StatusScreens';

interface QueryBoundaryProps<Data> {
  query: DatabaseQuery<Data>;
  /** Shown in the loading and error states. Defaults to a back button. */
  header?: ReactNode;
  /** A sheet shows nothing while it loads, because the screen under it is still visible. */
  isSheet?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a screen's loading, error and not-found states, and otherwise its content. */
export function QueryBoundary<Data>({
  query,
  header,
  isSheet,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { data, isError, refetch } = query;
  if (data === null) return <NotFoundScreen />;
  // A failed refetch keeps the content, and with it anything that the baker has typed.
  if (data !== undefined) return children(data);

  const statusHeader = header ?? <StackHeader />;
  if (isError) return <ErrorScreen header={statusHeader} kind="loadError" onRetry={refetch} />;
  return isSheet ? null : <LoadingScreen header={statusHeader} />;
}
