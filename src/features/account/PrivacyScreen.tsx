import type { ReactNode } from 'react';

import { t } from '@/i18n/i18n';
import { ListCard } from '@/ui/Card';
import { IntroCard } from '@/ui/IntroCard';
import { ListRow } from '@/ui/ListRow';
import { StackHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';

const TOPICS = [
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'server', icon: 'cloud-outline' },
  { name: 'lessons', icon: 'play-circle-outline' },
  { name: 'purchases', icon: 'card-outline' },
  { name: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title={t('account.privacy.title')} />}>
      <IntroCard
        illustration="boule"
        title={t('account.privacy.headline')}
        message={t('account.privacy.summary')}
      />
      <ListCard>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.privacy.${name}.title`)}
            subtitle={t(`account.privacy.${name}.text`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
