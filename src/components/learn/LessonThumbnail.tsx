import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { lightColors } from '@/theme/theme';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import { LESSON_THUMBNAILS } from './lessonThumbnails';

interface LessonThumbnailProps {
  lessonId: string;
  width: DimensionValue;
}

export function LessonThumbnail({ lessonId, width }: LessonThumbnailProps): ReactNode {
  const styles = useStyles();
  const thumbnail = LESSON_THUMBNAILS[lessonId];
  if (!thumbnail) return null;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width, backgroundColor: lightColors[`${thumbnail.tone}Muted`] }]}
    >
      <Image
        source={thumbnail.source}
        recyclingKey={lessonId}
        contentFit="contain"
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ isDark }) => ({
  tile: {
    aspectRatio: 480 / 330,
    padding: spacing.xs,
    borderRadius: radius.button,
    opacity: isDark ? 0.92 : 1,
  },
  image: { flex: 1 },
}));
