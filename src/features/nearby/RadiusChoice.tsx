import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADII_KM } from '@core/models/settings';
import { distanceText } from '@lib/format';
import { changeSettings, useSettings } from '@state/settings';
import { ChoiceRow } from '@ui/ChoiceRow';

export function RadiusChoice(): ReactElement {
  const { t } = useTranslation();
  const radiusKm = useSettings((settings) => settings.radiusKm);
  const units = useSettings((settings) => settings.units);
  return (
    <ChoiceRow
      hideLabel
      label={t('nearby.radius')}
      value={radiusKm}
      choices={RADII_KM.map((value) => ({ value, label: distanceText(value * 1000, units) }))}
      onChange={(value) => changeSettings({ radiusKm: value })}
    />
  );
}
