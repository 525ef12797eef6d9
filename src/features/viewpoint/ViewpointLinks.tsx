import { router, useGlobalSearchParams } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';

import { readPosition } from '@core/geo/typedPosition';
import { t } from '@lib/i18n';
import { showToast } from '@state/toast';
import { setManualViewpoint } from '@state/viewpoint';

import { faultTexts } from './faultTexts';

type Param = string | string[] | undefined;

const NO_PARAMS = { lat: undefined, lon: undefined, alt: undefined, ref: undefined };

/** Moves the viewpoint, or gives the reason why not. */
function follow(params: Param[]): string | undefined {
  if (params.some(Array.isArray)) return t('viewpoint.faults.repeated');
  const [lat = '', lon = '', altitude = '', ref] = params as (string | undefined)[];
  const altitudeRef = ref?.trim().toLowerCase() || 'agl';
  if (altitudeRef !== 'agl' && altitudeRef !== 'msl') return t('viewpoint.faults.reference');
  const { position, faults } = readPosition({ lat, lon, altitude, unit: 'm', altitudeRef });
  if (position) setManualViewpoint(position);
  return Object.values(faultTexts(faults, 'm')).find(Boolean);
}

/** Applies `?lat=&lon=&alt=&ref=` on any route. `canNavigate` is true once the screens are up. */
export function ViewpointLinks({ canNavigate }: { canNavigate: boolean }): null {
  const { lat, lon, alt, ref } = useGlobalSearchParams();
  const params: Param[] = [lat, lon, alt, ref];
  // As text, since a repeated parameter is a new array on each render.
  const link = params.some((param) => param !== undefined) ? JSON.stringify(params) : null;

  useLayoutEffect(() => {
    if (link === null) return;
    const reason = follow((JSON.parse(link) as (Param | null)[]).map((p) => p ?? undefined));
    if (reason) showToast(t('viewpoint.badLink', { reason }));
  }, [link]);

  // Left in the address, the link would apply again on Back or a reload.
  useEffect(() => {
    if (link !== null && canNavigate) router.setParams(NO_PARAMS);
  }, [link, canNavigate]);

  return null;
}
