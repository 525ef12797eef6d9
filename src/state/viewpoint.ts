import { create } from 'zustand';

import type { ActiveViewpoint, Position } from '@core/models/position';

interface ViewpointState {
  active: ActiveViewpoint;
  location: 'unasked' | 'waiting' | 'fixed' | 'denied' | 'unavailable';
  /** The GPS course over the ground, from true north, while moving. */
  trackDeg: number | null;
}

export const useViewpoint = create<ViewpointState>(() => ({
  active: { mode: 'manual', lat: 39.7392, lon: -104.9903, altitudeM: 0, altitudeRef: 'agl' },
  location: 'unasked',
  trackDeg: null,
}));

export function setManualViewpoint({ lat, lon, altitudeM, altitudeRef }: Position): void {
  useViewpoint.setState({ active: { mode: 'manual', lat, lon, altitudeM, altitudeRef } });
}
