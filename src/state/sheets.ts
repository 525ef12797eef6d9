import { create } from 'zustand';

import type { Landmark } from '@core/models/landmark';

interface SheetsState {
  open: 'landmark' | 'viewpoint' | null;
  /** The landmark last chosen. It stays chosen after its sheet closes, so Horizon can lead to it. */
  selected: Landmark | null;
}

export const useSheets = create<SheetsState>(() => ({ open: null, selected: null }));

export function openLandmarkSheet(landmark: Landmark): void {
  useSheets.setState({ open: 'landmark', selected: landmark });
}

export function selectLandmark(landmark: Landmark): void {
  useSheets.setState({ selected: landmark });
}

export function openViewpointSheet(): void {
  useSheets.setState({ open: 'viewpoint' });
}

export function closeSheet(): void {
  useSheets.setState({ open: null });
}

export function clearSelection(): void {
  useSheets.setState({ open: null, selected: null });
}
