import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IllustratedCard } from '@/components/IllustratedCard';
import { t } from '@/i18n/i18n';
import { CALCULATOR_NAMES, type CalculatorName } from '@/lib/calculators/calculator';
import type { Tone } from '@/theme/theme';
import { createThemedStyles, useTheme } from '@/theme/ThemeProvider';
import { borderWidth, controlHeight, radius, spacing } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { TabHeader } from '@/ui/screen/Header';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';
import { useIsCompactLayout } from '@/ui/useIsCompactLayout';

const TILES: Record<CalculatorName, { href: Href; icon: IconName; tone: Tone }> = {
  bakersPercent: { href: '/calculators/bakers-percent', icon: 'pie-chart-outline', tone: 'accent' },
  hydration: { href: '/calculators/hydration', icon: 'water-outline', tone: 'timer' },
  waterTemperature: {
    href: '/calculators/water-temperature',
    icon: 'thermometer-outline',
    tone: 'primary',
  },
  doughTemperature: {
    href: '/calculators/dough-temperature',
    icon: 'speedometer-outline',
    tone: 'accent',
  },
  preferment: { href: '/calculators/preferment', icon: 'flask-outline', tone: 'timer' },
  conversion: { href: '/calculators/conversion', icon: 'swap-horizontal-outline', tone: 'primary' },
};

function CalculatorTile({ name }: { name: CalculatorName }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { href, icon, tone } = TILES[name];

  return (
    <Card onPress={() => router.push(href)} style={isCompact ? styles.listTile : styles.gridTile}>
      <View style={[styles.icon, { backgroundColor: colors[tone] }]}>
        <Icon name={icon} size={24} color="onFill" />
      </View>
      <Column gap="xs" style={styles.text}>
        <Text variant="titleSmall">{t(`calculators.${name}.name`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`calculators.${name}.summary`)}
        </Text>
      </Column>
    </Card>
  );
}

export function CalculatorHubScreen(): ReactNode {
  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.calculators')} overline={t('calculators.overline')} />
      }
    >
      <Row gap="md" align="stretch" isWrapping>
        {CALCULATOR_NAMES.map((name) => (
          <CalculatorTile key={name} name={name} />
        ))}
      </Row>
      <IllustratedCard
        illustration={{ name: 'baguette', tone: 'accent' }}
        title={t('calculators.production.title')}
        subtitle={t('calculators.production.summary')}
        onPress={() => router.push('/production')}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  gridTile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.sm,
    paddingHorizontal: spacing.betweenCards,
  },
  listTile: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
  icon: {
    width: controlHeight.minimum,
    height: controlHeight.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: borderWidth.outline,
    borderColor: colors.outline,
  },
}));
