import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { LABEL_CAPS } from '@core/models/settings';
import { AreaManager } from '@features/areas/AreaManager';
import { RadiusChoice } from '@features/nearby/RadiusChoice';
import { OfflineStatus } from '@features/offline/OfflineStatus';
import { PageFrame } from '@features/shell/PageFrame';
import { changeSettings, useSettings } from '@state/settings';
import { ChoiceRow } from '@ui/ChoiceRow';
import { COLUMN, GUTTER } from '@ui/theme';

import { About } from './About';
import { KindSwitches } from './KindSwitches';
import { Section } from './Section';

export function SettingsPage(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <PageFrame title={t('screens.settings')}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
        <OfflineStatus />
        <Section title={t('settings.display')}>
          <ChoiceRow
            label={t('settings.units')}
            value={settings.units}
            choices={(['metric', 'imperial'] as const).map((value) => ({
              value,
              label: t(`settings.unitChoices.${value}`),
            }))}
            onChange={(units) => changeSettings({ units })}
          />
          <ChoiceRow
            label={t('settings.theme')}
            value={settings.theme}
            choices={(['system', 'light', 'dark'] as const).map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            onChange={(theme) => changeSettings({ theme })}
          />
        </Section>
        <Section title={t('settings.landmarks')}>
          <RadiusChoice />
          <ChoiceRow
            label={t('settings.density')}
            value={settings.maxLabels}
            choices={LABEL_CAPS.map((value) => ({
              value,
              label: t('settings.densityChoice', { value }),
            }))}
            onChange={(maxLabels) => changeSettings({ maxLabels })}
          />
          <KindSwitches />
        </Section>
        <Section title={t('areas.title')}>
          <AreaManager />
        </Section>
        <About />
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  column: {
    ...COLUMN,
    padding: GUTTER,
    gap: GUTTER,
  },
});
