import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import type { Starter } from '@/lib/starter/starter';
import { ListRow } from '@/ui/ListRow';
import { PagedListCard } from '@/ui/PagedListCard';
import { Section } from '@/ui/Section';

import { describeStarter } from '../starterText';

export function ArchivedStarters({
  starters,
  now,
}: {
  starters: Starter[];
  now: number;
}): ReactNode {
  if (starters.length === 0) return null;
  return (
    <Section title={t('starter.archive.title')}>
      <PagedListCard
        items={starters}
        renderItem={(starter) => (
          <ListRow
            key={starter.id}
            icon="archive-outline"
            title={starter.name}
            subtitle={describeStarter(starter, now)}
            onPress={() => router.push(`/starters/${starter.id}`)}
          />
        )}
      />
    </Section>
  );
}
