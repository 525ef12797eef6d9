import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADII_KM, type Settings } from '@core/models/settings';
import { distanceText } from '@lib/format';
import { changeSettings, useSettings } from '@state/settings';
import { ChoiceRow } from '@ui/ChoiceRow';

export function useRadiusChoices(): { value: Settings['radiusKm']; label: string }[] {
  const units = useSettings((settings) => settings.units);
  return RADII_KM.map((value) => ({ value, label: distanceText(value * 1000, units) }));
}

export function RadiusChoice({ hideLabel }: { hideLabel?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      hideLabel={hideLabel}
      label={t('nearby.radius')}
      value={useSettings((settings) => settings.radiusKm)}
      choices={useRadiusChoices()}
      onChange={(radiusKm) => changeSettings({ radiusKm })}
    />
  );
}
