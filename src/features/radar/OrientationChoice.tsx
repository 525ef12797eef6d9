import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Settings } from '@core/models/settings';
import { allowCompass, useCompassState } from '@state/compass';
import { changeSettings, useSettings } from '@state/settings';
import { showToast } from '@state/toast';
import { ChoiceRow } from '@ui/ChoiceRow';

type Orientation = Settings['radarOrientation'];

export function useIsHeadingUp(): boolean {
  const isWanted = useSettings((settings) => settings.radarOrientation === 'heading');
  return useCompassState(({ status }) => status === 'present') && isWanted;
}

/** Offered only where there is a heading, or where a tap can ask for one. */
export function OrientationChoice({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const status = useCompassState((compass) => compass.status);
  const isHeadingUp = useIsHeadingUp();
  if (status !== 'present' && status !== 'needsTap') return null;

  async function choose(radarOrientation: Orientation): Promise<void> {
    changeSettings({ radarOrientation });
    if (radarOrientation === 'north' || status === 'present') return;
    await allowCompass();
    if (useCompassState.getState().status !== 'present') showToast(t('radar.noCompass'));
  }

  return (
    <ChoiceRow<Orientation>
      hideLabel
      label={t('radar.orientation')}
      value={isHeadingUp ? 'heading' : 'north'}
      choices={[
        { value: 'north', label: t('radar.north') },
        { value: 'heading', label: t('radar.heading') },
      ]}
      onChange={(orientation) => void choose(orientation)}
      style={style}
    />
  );
}
