import type { ReactNode } from 'react';

import { updateSettings } from '@/commands/settings';
import { t } from '@/i18n/i18n';
import { type Settings, THEME_PREFERENCES } from '@/lib/settings';
import { TEMP_UNITS, WEIGHT_UNITS } from '@/lib/units';
import { useRunCommand } from '@/state/useRunCommand';
import { spacing } from '@/theme/tokens';
import { Card, ListCard } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { Column } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';

export function PreferenceSections({ settings }: { settings: Settings }): ReactNode {
  const runCommand = useRunCommand();

  function handleChange(changes: Partial<Settings>): void {
    void runCommand(updateSettings, changes);
  }

  return (
    <>
      <Section title={t('settings.appearance')}>
        <ListCard>
          <Column style={{ paddingVertical: spacing.md }}>
            <ChipGroup
              label={t('settings.theme')}
              isLabelVisible
              layout="stretch"
              options={THEME_PREFERENCES.map((value) => ({
                value,
                label: t(`settings.themes.${value}`),
              }))}
              value={settings.theme}
              onChange={(theme) => handleChange({ theme })}
            />
          </Column>
          <SwitchRow
            title={t('settings.largeText')}
            subtitle={t('settings.largeTextHint')}
            value={settings.isLargeTextEnabled}
            onChange={(isLargeTextEnabled) => handleChange({ isLargeTextEnabled })}
          />
          <SwitchRow
            title={t('settings.haptics')}
            subtitle={t('settings.hapticsHint')}
            value={settings.isHapticsEnabled}
            onChange={(isHapticsEnabled) => handleChange({ isHapticsEnabled })}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.units')}>
        <Card>
          <ChipGroup
            label={t('settings.weight')}
            isLabelVisible
            layout="stretch"
            options={WEIGHT_UNITS.map((value) => ({
              value,
              label: t(`settings.weightUnits.${value}`),
            }))}
            value={settings.weightUnit}
            onChange={(weightUnit) => handleChange({ weightUnit })}
          />
          <ChipGroup
            label={t('settings.temperature')}
            isLabelVisible
            layout="stretch"
            options={TEMP_UNITS.map((value) => ({
              value,
              label: t(`settings.tempUnits.${value}`),
            }))}
            value={settings.tempUnit}
            onChange={(tempUnit) => handleChange({ tempUnit })}
          />
        </Card>
      </Section>
    </>
  );
}
