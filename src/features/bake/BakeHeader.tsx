import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n/i18n';
import { type Bake, getCurrentStage } from '@/lib/bake';
import { createThemedStyles } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Layout';
import { StackHeader } from '@/ui/screen/Header';

export function BakeHeader({ bake }: { bake: Bake }): ReactNode {
  const styles = useStyles();
  const { currentStageIndex } = bake;
  const { stages } = bake.recipe;
  const overline = getCurrentStage(bake)
    ? t('bake.stagePosition', { position: currentStageIndex + 1, total: stages.length })
    : t('bake.review.overline');

  return (
    <>
      <StackHeader backIcon="chevron-down" overline={overline} title={bake.name}>
        <IconButton
          icon="list"
          label={t('bake.allStages')}
          onPress={() => router.push({ pathname: '/bake-stages', params: { bakeId: bake.id } })}
        />
      </StackHeader>
      <Row gap="xs">
        {stages.map((stage, index) => (
          <View
            key={stage.id}
            style={[
              styles.segment,
              index < currentStageIndex && styles.completed,
              index === currentStageIndex && styles.current,
            ]}
          />
        ))}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.divider },
  completed: { backgroundColor: colors.timerStrong },
  current: { backgroundColor: colors.primary },
}));
