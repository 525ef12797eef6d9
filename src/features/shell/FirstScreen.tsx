import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useHorizonSupport } from '@state/horizonSupport';

/** Phones open on Horizon, and computers on Terrain. */
export function FirstScreen(): ReactElement | null {
  const hasHorizon = useHorizonSupport();
  if (hasHorizon === null) return null;
  return <Redirect href={hasHorizon ? '/horizon' : '/terrain'} />;
}
