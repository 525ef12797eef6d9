import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AreaExtent, AreaFault, MapArea } from '@core/map/area';
import { freeName } from '@core/saved/names';
import { oneAtATime } from '@core/work/oneAtATime';
import { areaShelf, openTileVault } from '@data/mapAreas';
import { AreaError, type AreaProgress } from '@data/mapAreas/contract';
import { t } from '@lib/i18n';

import { reportUnwritten } from './storageTrouble';
import { showToast } from './toast';

interface MapAreasState {
  /** By name. */
  areas: readonly MapArea[];
  /** Of the one area that is downloading. */
  progress: AreaProgress;
}

const NO_PROGRESS = { fraction: 0, bytes: 0 };

export const useMapAreas = create<MapAreasState>(() => ({ areas: [], progress: NO_PROGRESS }));

const inDownloadQueue = oneAtATime();
/** Changes to the list take turns, so that a read never undoes a later change. */
const inTurn = oneAtATime();
/** What this copy of the app has queued or is downloading. */
const runs = new Map<string, { stop: AbortController; ended: Promise<void> }>();

const failed = (area: MapArea, fault: AreaFault): MapArea => ({ ...area, state: 'failed', fault });
const allAreas = (): readonly MapArea[] => useMapAreas.getState().areas;
const allBut = (id: string): MapArea[] => allAreas().filter((area) => area.id !== id);

function list(areas: MapArea[]): void {
  useMapAreas.setState({ areas: areas.sort((a, b) => a.name.localeCompare(b.name)) });
}

function show(area: MapArea): void {
  list([...allBut(area.id), area]);
}

async function stopRun(id: string): Promise<void> {
  const run = runs.get(id);
  run?.stop.abort();
  await run?.ended;
  runs.delete(id);
}

/** A record says what was true when it was written; the tiles say what is true now. */
async function verified(area: MapArea): Promise<MapArea> {
  if (area.state === 'failed') return area;
  if (area.state !== 'ready') return failed(area, 'interrupted');
  const isWhole = await openTileVault()
    .isWhole(area)
    .catch(() => false);
  return isWhole ? area : failed({ ...area, bytes: 0 }, 'tilesMissing');
}

/** Reads the list afresh. It starts no download: only the user does. */
export function refreshAreas(): Promise<void> {
  return inTurn(async () => {
    const records = await areaShelf.readAll();
    // Deleted in another browser tab.
    for (const id of runs.keys()) if (!records.has(id)) await stopRun(id);
    const stored = [...records.values()].flatMap((record) => ('data' in record ? record.data : []));
    const idle = await Promise.all(stored.filter(({ id }) => !runs.has(id)).map(verified));
    list([...idle, ...allAreas().filter(({ id }) => runs.has(id))]);
    if (stored.length < records.size) showToast(t('areas.unread'));
  }).catch(() => showToast(t('areas.unread')));
}

async function download(area: MapArea, signal: AbortSignal): Promise<MapArea> {
  useMapAreas.setState({ progress: NO_PROGRESS });
  show({ ...area, state: 'downloading' });
  const onProgress = (progress: AreaProgress): void => useMapAreas.setState({ progress });
  try {
    return { ...area, state: 'ready', bytes: await openTileVault().fill(area, onProgress, signal) };
  } catch (error) {
    const bytes = Math.max(area.bytes, useMapAreas.getState().progress.bytes);
    return failed({ ...area, bytes }, error instanceof AreaError ? error.fault : 'storage');
  }
}

/** Resolves once the area is recorded and in the queue. */
async function enqueue(wanted: MapArea): Promise<void> {
  const area: MapArea = { ...wanted, state: 'queued', fault: null };
  await areaShelf.write(area.id, area);
  show(area);
  const run = { stop: new AbortController(), ended: Promise.resolve() };
  const { signal } = run.stop;
  runs.set(area.id, run);
  void inDownloadQueue(async () => {
    if (signal.aborted) return;
    const downloading = download(area, signal);
    run.ended = downloading.then(() => {});
    const outcome = await downloading;
    await inTurn(async () => {
      if (signal.aborted) return;
      await areaShelf.write(area.id, outcome).catch(reportUnwritten);
      runs.delete(area.id);
      show(outcome);
    });
  });
}

/** Rejects if the area could not be recorded. A name in use gains a number. */
export function addArea(name: string, extent: AreaExtent): Promise<void> {
  return inTurn(() => {
    const taken = new Set(allAreas().map((area) => area.name));
    const fresh = { id: randomUUID(), name: freeName(name, taken), bytes: 0 };
    return enqueue({ ...extent, ...fresh, state: 'queued', fault: null });
  });
}

/** Carries on from the tiles that are already stored. */
export function retryArea(id: string): Promise<void> {
  return inTurn(async () => {
    const area = allAreas().find((other) => other.id === id);
    if (area?.state === 'failed') await enqueue(area);
  }).catch(reportUnwritten);
}

/** Cancels the area's download, if it has one, and deletes its tiles. */
export function removeArea(area: MapArea): Promise<void> {
  return inTurn(async () => {
    await stopRun(area.id);
    // Tiles first: were the record to go first, a crash would leave them with no way to delete them.
    await openTileVault().discard(area);
    await areaShelf.remove(area.id);
    list(allBut(area.id));
  }).catch(async () => {
    showToast(t('areas.notDeleted', { name: area.name }));
    await refreshAreas();
  });
}

/** Keeps the list current while a screen shows it. */
export function useFreshAreas(): void {
  useEffect(() => {
    void refreshAreas();
    return areaShelf.watch(() => void refreshAreas());
  }, []);
}

/** The areas that have tiles to draw: whole ones, and what a failed download got. */
export function useDrawnAreas(): readonly MapArea[] {
  useFreshAreas();
  const hasTiles = ({ state, bytes }: MapArea): boolean =>
    state === 'ready' || (state === 'failed' && bytes > 0);
  return useMapAreas(useShallow(({ areas }) => areas.filter(hasTiles)));
}
