import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/commands/services';

import { AppProviders } from './AppProviders';

const routeContext = require.context('../app');

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
