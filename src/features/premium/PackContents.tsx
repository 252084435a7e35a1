import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeGuidedRecipe } from '@/components/learn/describeGuidedRecipe';
import { LessonThumbnail } from '@/components/learn/LessonThumbnail';
import { getRecipeIllustration } from '@/components/recipeAppearance';
import { t } from '@/i18n/i18n';
import { listGuidedRecipes } from '@/lib/learn/guidedRecipes';
import { LESSONS } from '@/lib/learn/lessons';
import { spacing } from '@/theme/tokens';
import { ListCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IllustrationTile } from '@/ui/Illustration';
import { Column } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

const THUMBNAIL_WIDTH = 72;

interface PackItemRowProps {
  title: string;
  details: string;
  summary: string;
  thumbnail: ReactNode;
  /** Undefined while the pack is locked. */
  href: Href | undefined;
}

function PackItemRow({ title, details, summary, thumbnail, href }: PackItemRowProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      {!isCompact && thumbnail}
      <Column flex={1}>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="captionBold" color="premium">
          {details}
        </Text>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </Column>
      <Icon name={href ? 'chevron-forward' : 'lock-closed'} size={18} color="textSecondary" />
    </>
  );

  if (!href) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => router.push(href)} style={styles.row}>
      {content}
    </Touchable>
  );
}

export function PackContents({ packId, isOwned }: { packId: string; isOwned: boolean }): ReactNode {
  return (
    <>
      <Section title={t('learn.recipe.section')}>
        <ListCard>
          {listGuidedRecipes(packId).map((recipe) => (
            <PackItemRow
              key={recipe.id}
              title={recipe.name}
              details={describeGuidedRecipe(recipe)}
              summary={recipe.summary}
              thumbnail={
                <IllustrationTile {...getRecipeIllustration(recipe)} size={THUMBNAIL_WIDTH} />
              }
              href={isOwned ? `/guided-recipes/${recipe.id}` : undefined}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('learn.premium.lessons')}>
        <ListCard>
          {LESSONS.filter((lesson) => lesson.packId === packId).map((lesson) => (
            <PackItemRow
              key={lesson.id}
              title={lesson.title}
              details={t(`learn.lesson.kinds.${lesson.kind}`)}
              summary={lesson.summary}
              thumbnail={<LessonThumbnail lessonId={lesson.id} width={THUMBNAIL_WIDTH} />}
              href={isOwned ? `/lessons/${lesson.id}` : undefined}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
