import { router } from 'expo-router';

import { findLandmark } from '@core/landmarks/nearby';
import type { Landmark } from '@core/models/landmark';
import type { SavedEntry } from '@core/saved/records';
import { runJob } from '@core/work/job';
import { loadPack } from '@data/pack';
import { closeSheet, openLandmarkSheet } from '@state/sheets';
import { setManualViewpoint } from '@state/viewpoint';

/** The pack's own record agrees with the labels; the saved copy serves where the pack has none. */
async function currentRecord(copy: Landmark): Promise<Landmark> {
  try {
    return (await runJob(findLandmark(await loadPack(), copy.id, copy))) ?? copy;
  } catch {
    return copy;
  }
}

export async function openEntry(entry: SavedEntry): Promise<void> {
  if ('landmark' in entry) return openLandmarkSheet(await currentRecord(entry.landmark));
  setManualViewpoint(entry, { source: entry.source });
  closeSheet();
  router.navigate('/');
}
