import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { GlossaryEntry } from '@/lib/learn/glossary';
import { spacing } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function GlossaryCard({ entry }: { entry: GlossaryEntry }): ReactNode {
  const { formatTemperatureTokens } = useFormatter();
  return (
    <Card style={{ gap: spacing.xs }}>
      <Text role="heading" variant="titleSmall">
        {entry.term}
      </Text>
      <Text>{formatTemperatureTokens(entry.definition)}</Text>
      {entry.synonyms.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('learn.glossary.synonyms', { synonyms: entry.synonyms.join(', ') })}
        </Text>
      )}
    </Card>
  );
}
