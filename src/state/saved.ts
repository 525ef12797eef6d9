import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Landmark } from '@core/models/landmark';
import type { Position } from '@core/models/position';
import type { RecordFault } from '@core/saved/envelope';
import { freeName } from '@core/saved/names';
import {
  isSavedLandmark,
  isSavedViewpoint,
  type SavedEntry,
  type SavedLandmark,
  type SavedViewpoint,
  type ViewpointSource,
} from '@core/saved/records';
import { oneAtATime } from '@core/work/oneAtATime';
import { openShelf } from '@data/storage/shelf';
import { t } from '@lib/i18n';

import { writeFailureText } from './storageTrouble';
import { showToast } from './toast';

interface SavedState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. Only what storage has accepted. */
  entries: readonly SavedEntry[];
  /** Records that stay in storage but can't be shown. */
  unread: Record<RecordFault, number>;
}

export const useSaved = create<SavedState>(() => ({
  status: 'loading',
  entries: [],
  unread: { damaged: 0, newer: 0 },
}));

const shelf = openShelf<SavedEntry>('saved', (name) =>
  name.startsWith('landmark/') ? isSavedLandmark : isSavedViewpoint,
);
/** Each change sees the result of the one before, so a double tap can't take one name twice. */
const inTurn = oneAtATime();

/** A landmark's key is the landmark's own id, so it can't be stored twice. */
function keyOf(entry: SavedEntry): string {
  return 'landmarkId' in entry ? `landmark/${entry.landmarkId}` : `viewpoint/${entry.id}`;
}

function newestFirst(a: SavedEntry, b: SavedEntry): number {
  return a.createdAt === b.createdAt ? 0 : a.createdAt < b.createdAt ? 1 : -1;
}

async function read(): Promise<void> {
  const entries: SavedEntry[] = [];
  const unread = { damaged: 0, newer: 0 };
  for (const [key, record] of await shelf.readAll()) {
    if ('fault' in record) unread[record.fault]++;
    else if (keyOf(record.data) !== key) unread.damaged++;
    else entries.push(record.data);
  }
  useSaved.setState({ status: 'ready', entries: entries.sort(newestFirst), unread });
}

export function restoreSaved(): Promise<void> {
  return inTurn(read).catch(() => useSaved.setState({ status: 'failed' }));
}

export function followSavedOfOtherTabs(): () => void {
  return shelf.watch(() => void restoreSaved());
}

function entriesBesides(entry: SavedEntry): SavedEntry[] {
  const key = keyOf(entry);
  return useSaved.getState().entries.filter((other) => keyOf(other) !== key);
}

/** `build` gets the stored version of `entry`, which another tab may have changed or deleted. */
function put<Entry extends SavedEntry>(
  entry: Entry,
  build: (stored: Entry) => Entry = (stored) => stored,
): Promise<Entry> {
  return inTurn(async () => {
    // Names can't be kept apart without knowing them all.
    if (useSaved.getState().status !== 'ready') await read();
    const key = keyOf(entry);
    const stored = useSaved.getState().entries.find((other) => keyOf(other) === key);
    const wanted = build((stored as Entry | undefined) ?? entry);
    const others = entriesBesides(entry);
    const named = { ...wanted, name: freeName(wanted.name, new Set(others.map((e) => e.name))) };
    await shelf.write(key, named);
    useSaved.setState({ entries: [named, ...others].sort(newestFirst) });
    return named;
  });
}

/** This and `reviseEntry` reject when storage refuses; `writeFailureText` words the reason. */
export function saveViewpoint(
  name: string,
  { lat, lon, altitudeM, altitudeRef }: Position,
  source: ViewpointSource,
): Promise<SavedViewpoint> {
  const now = new Date().toISOString();
  const position = { lat, lon, altitudeM, altitudeRef };
  return put({ id: randomUUID(), name, ...position, source, createdAt: now, updatedAt: now });
}

export function reviseEntry<Entry extends SavedEntry>(
  entry: Entry,
  change: Partial<Entry>,
): Promise<Entry> {
  const stamp = 'updatedAt' in entry && { updatedAt: new Date().toISOString() };
  return put(entry, (stored) => ({ ...stored, ...change, ...stamp }));
}

/** Says in a toast how it went. */
export function deleteEntry(entry: SavedEntry): Promise<void> {
  return inTurn(async () => {
    await shelf.remove(keyOf(entry));
    useSaved.setState({ entries: entriesBesides(entry) });
    showToast(t('saved.deleted', { name: entry.name }));
  }).catch((error) => showToast(t('saved.notDeleted', { reason: writeFailureText(error) })));
}

/** Says in a toast how it went. Saving a landmark again changes nothing. */
export async function saveLandmark(landmark: Landmark): Promise<boolean> {
  try {
    const { name } = await put<SavedLandmark>({
      id: randomUUID(),
      landmarkId: landmark.id,
      name: landmark.name,
      note: '',
      createdAt: new Date().toISOString(),
      landmark,
    });
    showToast(t('saved.done', { name }));
    return true;
  } catch (error) {
    showToast(t('saved.notSaved', { reason: writeFailureText(error) }));
    return false;
  }
}

export function useIsLandmarkSaved(id: string): boolean {
  return useSaved(({ entries }) => entries.some((e) => 'landmarkId' in e && e.landmarkId === id));
}
