import type { ReactNode } from 'react';

import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import type { Lesson } from '@/lib/learn/lessons';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { ListCard } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

/** The text alternative of a video or an infographic. It is bundled, so it works offline. */
export function LessonText({ lesson }: { lesson: Lesson }): ReactNode {
  const { formatNumber, formatTemperatureTokens } = useFormatter();
  return (
    <Section title={t(`learn.lesson.sections.${lesson.kind}`)}>
      <Text color="textSecondary">{lesson.summary}</Text>
      <ListCard>
        {lesson.sections.map(({ title, text }, index) => (
          <Row key={title} gap="md" style={{ paddingVertical: spacing.md }}>
            {lesson.kind === 'video' && <Badge tone="timer" label={formatNumber(index + 1)} />}
            <Column flex={1}>
              <Text role="heading" variant="bodyBold">
                {title}
              </Text>
              <Text color="textSecondary">{formatTemperatureTokens(text)}</Text>
            </Column>
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}
