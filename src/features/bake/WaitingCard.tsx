import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getRecipeIllustration } from '@/components/recipeAppearance';
import { formatCountdown } from '@/i18n/durations';
import { t } from '@/i18n/i18n';
import { lowercaseFirstLetter } from '@/i18n/timerEventText';
import { getNextStage } from '@/lib/bake';
import type { Stage, StageKind } from '@/lib/recipe';
import type { ActiveBake } from '@/state/timers';
import { HighlightCard } from '@/ui/Card';
import { FittedNumber } from '@/ui/FittedNumber';
import { Icon } from '@/ui/Icon';
import { Illustration } from '@/ui/Illustration';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

const LABEL_KEYS: Record<StageKind, 'rest' | 'bake' | 'other'> = {
  preferment: 'rest',
  mix: 'other',
  bulk: 'rest',
  shape: 'other',
  proof: 'rest',
  coldProof: 'rest',
  bake: 'bake',
  other: 'other',
};

/** The duration of a timer that has not started, or a note that the stage has none. */
export function WaitingCard({ bake, stage, timer }: ActiveBake & { stage: Stage }): ReactNode {
  const isCompact = useIsCompactLayout();
  const nextStage = getNextStage(bake);

  return (
    <HighlightCard
      tone="timer"
      onPress={
        timer && (() => router.push({ pathname: '/remaining-time', params: { timerId: timer.id } }))
      }
    >
      <Row>
        <Column flex={1}>
          <Row gap="xs">
            <Text variant="label">
              {timer ? t(`bake.waiting.${LABEL_KEYS[stage.kind]}`) : t('timers.status.untimed')}
            </Text>
            {timer && <Icon name="create-outline" size={16} />}
          </Row>
          {timer ? (
            <FittedNumber variant="numberXLarge">
              {formatCountdown(Math.ceil(timer.durationSec))}
            </FittedNumber>
          ) : (
            <Text variant="title">{t('bake.untimed')}</Text>
          )}
          <Text variant="caption">
            {nextStage
              ? t('timers.next', { stageTitle: lowercaseFirstLetter(nextStage.title) })
              : t('bake.lastStage')}
          </Text>
        </Column>
        {!isCompact && <Illustration name={getRecipeIllustration(bake.recipe).name} size={96} />}
      </Row>
    </HighlightCard>
  );
}
