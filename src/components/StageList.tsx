import type { ReactNode } from 'react';

import { formatDurationMin } from '@/i18n/durations';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import { describeStageReminders, formatStageDuration } from '@/i18n/recipeText';
import type { RecipeContent, Stage } from '@/lib/recipe';
import { spacing } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Callout } from '@/ui/Callout';
import { ListCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

import { LessonLink } from './learn/LessonLink';
import { STAGE_ICONS } from './recipeAppearance';

function StageRow({ stage }: { stage: Stage }): ReactNode {
  const { formatTemperatureTokens } = useFormatter();
  const remindersText = describeStageReminders(stage);
  return (
    <Column gap="sm" style={{ paddingVertical: spacing.md }}>
      <Row>
        <Icon name={STAGE_ICONS[stage.kind]} color="timerStrong" />
        <Text variant="bodyBold" flex={1}>
          {stage.title}
        </Text>
        <Text variant="captionBold" color="textSecondary">
          {formatStageDuration(stage)}
        </Text>
      </Row>
      {stage.instructions !== '' && (
        <Text color="textSecondary">{formatTemperatureTokens(stage.instructions)}</Text>
      )}
      {remindersText !== undefined && (
        <Badge tone="timer" icon="notifications" label={remindersText} />
      )}
      {stage.preheatLeadMin !== undefined && (
        <Badge
          tone="primary"
          icon="flame"
          label={t('recipes.stages.preheat', { lead: formatDurationMin(stage.preheatLeadMin) })}
        />
      )}
      {stage.lessonId !== undefined && <LessonLink lessonId={stage.lessonId} />}
    </Column>
  );
}

/** A recipe's method: its equipment and each stage. */
export function StageList({ recipe }: { recipe: RecipeContent }): ReactNode {
  const { formatTemperature } = useFormatter();
  const { stages, equipment, doughTempC } = recipe;
  return (
    <Column gap="md">
      {equipment !== undefined && (
        <Callout
          tone="accent"
          icon="restaurant-outline"
          title={t('recipes.stages.equipment')}
          message={equipment}
        />
      )}
      {stages.length === 0 ? (
        <Text color="textSecondary">{t('recipes.stages.none')}</Text>
      ) : (
        <ListCard>
          {stages.map((stage) => (
            <StageRow key={stage.id} stage={stage} />
          ))}
        </ListCard>
      )}
      {doughTempC !== undefined && (
        <Text variant="caption" color="textSecondary">
          {t('recipes.stages.doughTemp', { temp: formatTemperature(doughTempC) })}
        </Text>
      )}
    </Column>
  );
}
