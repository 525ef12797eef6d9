import { create } from 'zustand';

import { clamp, wrap180 } from '@core/geo/angles';
import type { Landmark } from '@core/models/landmark';
import { MAX_ALTITUDE_M, type ActiveViewpoint, type Position } from '@core/models/position';
import { isViewpointChoice, type ViewpointChoice, type ViewpointSource } from '@core/saved/records';
import { openShelf } from '@data/storage/shelf';

import { reportUnread, reportUnwritten } from './storageTrouble';

interface ViewpointState extends ViewpointChoice {
  /** The manual position until a wanted fix comes. A fix is current only while `location` is 'fixed'. */
  active: ActiveViewpoint;
  location: 'unasked' | 'waiting' | 'fixed' | 'denied' | 'unavailable';
  /** The GPS course over the ground, from true north, while moving. */
  trackDeg: number | null;
  /** The last fix may be kilometres off, as when only approximate location is allowed. */
  isRough: boolean;
  /** Rises on each "go there", but not as GPS or a drag moves the viewpoint along. */
  jumps: number;
  /** Rises each time that the user asks for GPS. */
  gpsRequests: number;
  manualSource: ViewpointSource;
}

const DENVER: Position = { lat: 39.7392, lon: -104.9903, altitudeM: 0, altitudeRef: 'agl' };
const RECORD = 'viewpoint';
const SETTLE_MS = 400;

export const useViewpoint = create<ViewpointState>(() => ({
  active: { mode: 'manual', ...DENVER },
  manual: DENVER,
  manualSource: 'manual',
  wantsGps: true,
  location: 'unasked',
  trackDeg: null,
  isRough: false,
  jumps: 0,
  gpsRequests: 0,
}));

const shelf = openShelf('active', () => isViewpointChoice);
let hasChosen = false;
let settleTimer: ReturnType<typeof setTimeout> | undefined;

function storeChoice(): void {
  const { wantsGps, manual } = useViewpoint.getState();
  shelf.write(RECORD, { wantsGps, manual }).catch(reportUnwritten);
}

function choose(change: Partial<ViewpointState>, isPassing = false): void {
  hasChosen = true;
  useViewpoint.setState(change);
  clearTimeout(settleTimer);
  if (isPassing) settleTimer = setTimeout(storeChoice, SETTLE_MS);
  else storeChoice();
}

/** Pass `jump: false` for the steps of a drag, which nothing should fly to. */
export function setManualViewpoint(
  { lat, lon, altitudeM, altitudeRef }: Position,
  { jump = true, source = 'manual' }: { jump?: boolean; source?: ViewpointSource } = {},
): void {
  const { jumps, location } = useViewpoint.getState();
  const manual = {
    lat,
    // A map that was panned round the world reports longitudes past 180.
    lon: Math.abs(lon) > 180 ? wrap180(lon) : lon,
    altitudeM: clamp(altitudeM, 0, MAX_ALTITUDE_M),
    altitudeRef,
  };
  choose(
    {
      active: { mode: 'manual', ...manual },
      manual,
      manualSource: source,
      wantsGps: false,
      location: location === 'denied' ? 'denied' : 'unasked',
      trackDeg: null,
      jumps: jumps + Number(jump),
    },
    !jump,
  );
}

/** The pack's terrain is raised to each listed summit, so the ground at a peak is its top. */
export function standOnLandmark({ lat, lon }: Landmark): void {
  setManualViewpoint({ lat, lon, altitudeM: 0, altitudeRef: 'agl' });
}

/** The viewpoint moves when the first fix comes. May prompt for permission. */
export function followGps(): void {
  choose({ wantsGps: true, gpsRequests: useViewpoint.getState().gpsRequests + 1 });
}

export async function restoreViewpoint(): Promise<void> {
  try {
    const record = (await shelf.readAll()).get(RECORD);
    if (record && 'fault' in record) reportUnread('viewpoint', record.fault);
    // A link that was followed during the read wins.
    else if (record && !hasChosen) {
      const { wantsGps, manual } = record.data;
      useViewpoint.setState({ wantsGps, manual, active: { ...manual, mode: 'manual' } });
    }
  } catch {
    reportUnread('viewpoint', 'failed');
  }
}
