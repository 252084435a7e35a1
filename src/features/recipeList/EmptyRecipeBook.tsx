import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IllustratedCard } from '@/components/IllustratedCard';
import { formatApproximateDuration } from '@/i18n/durations';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { FIRST_LOAF } from '@/lib/learn/firstLoaf';
import { spacing } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';

function FirstLoafSuggestion(): ReactNode {
  return (
    <Column gap="sm" style={{ marginTop: spacing.sm }}>
      <Text role="heading" variant="label" color="textSecondary">
        {t('learn.firstLoaf.title')}
      </Text>
      <IllustratedCard
        illustration={{ name: 'boule', tone: 'primary' }}
        title={FIRST_LOAF.name}
        subtitle={joinDetails(
          t('learn.free'),
          t('learn.firstLoaf.ingredients', { count: FIRST_LOAF.ingredientCount }),
          formatApproximateDuration(FIRST_LOAF.durationMin),
        )}
        onPress={() => router.push(`/guided-recipes/${FIRST_LOAF.id}`)}
      >
        <Text variant="captionBold" color="primaryStrong">
          {t('learn.firstLoaf.action')}
        </Text>
      </IllustratedCard>
    </Column>
  );
}

export function EmptyRecipeBook(): ReactNode {
  return (
    <>
      <EmptyState
        tone="accent"
        illustration="bowl"
        title={t('recipes.empty.title')}
        message={t('recipes.empty.message')}
      >
        <Button
          variant="inverse"
          icon="add"
          label={t('recipes.empty.create')}
          onPress={() => router.push('/recipes/new')}
        />
        <Button label={t('recipes.empty.browse')} onPress={() => router.navigate('/learn')} />
      </EmptyState>
      <FirstLoafSuggestion />
      <Button
        variant="link"
        icon="clipboard-outline"
        label={t('paste.title')}
        onPress={() => router.push('/recipes/paste')}
      />
    </>
  );
}
