import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { t } from '@/i18n/i18n';
import { useSettings } from '@/state/settings';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';

import { AlertsSection } from './AlertsSection';
import { BackupSection } from './BackupSection';
import { DataSection } from './DataSection';
import { PreferenceSections } from './PreferenceSections';

export function SettingsScreen(): ReactNode {
  const query = useSettings();
  return (
    <QueryBoundary query={query}>
      {(settings) => (
        <Screen header={<StackHeader title={t('settings.title')} />}>
          <PreferenceSections settings={settings} />
          <AlertsSection />
          <BackupSection />
          <DataSection />
          <Text variant="caption" color="textSecondary" align="center">
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Screen>
      )}
    </QueryBoundary>
  );
}
