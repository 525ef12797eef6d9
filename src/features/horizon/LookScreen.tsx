import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readHeadingDeg } from '@core/geo/typedHeading';
import { PageFrame } from '@features/shell/PageFrame';
import { compassPoints } from '@lib/format';

import { LookView } from './LookView';

/** The Horizon scene, turned by hand on any device. `?heading=` says where to look first. */
export function LookScreen(): ReactElement {
  const { t } = useTranslation();
  const { heading } = useLocalSearchParams();
  return (
    <PageFrame title={t('screens.look')}>
      <LookView firstHeadingDeg={readHeadingDeg(String(heading), compassPoints())} />
    </PageFrame>
  );
}
