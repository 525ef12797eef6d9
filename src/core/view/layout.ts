import { RAD_PER_DEG } from '@core/geo/angles';
import type { Sighting } from '@core/models/sighting';
import type { Skyline } from '@core/models/skyline';
import type { Job } from '@core/work/job';

import type { Arc } from './arc';
import { baselineOver } from './baseline';
import { crowdControl } from './crowding';
import {
  attachmentsFor,
  labelsClash,
  shapeLabel,
  type LabelMetrics,
  type PlacedLabel,
} from './labelShapes';
import { dot, type Lens } from './projection';

export interface LayoutInput {
  /** Best rank first. */
  sightings: readonly Sighting[];
  skyline: Skyline | null;
  lens: Lens;
  metrics: LabelMetrics;
  /** The most on one screen. */
  maxLabels: number;
  /** A view in the hand can, and must keep to the cap at any roll. */
  canRoll?: boolean;
  /** Ids labelled before a small move. They keep their places against rivals of similar rank. */
  incumbents?: ReadonlySet<string>;
}

export interface Layout {
  /** Best first. */
  labels: PlacedLabel[];
  /** The labels, with this sighting first among them whatever its rank. */
  withPinned(sighting: Sighting): PlacedLabel[];
}

/** An incumbent in 100th place competes as if it were 30th. */
const INCUMBENT_SHARE = 0.3;
/** On the move, a new label needs this much room to spare, or the next fix would take it away. */
const NEWCOMER_SPARE_PX = 6;
/** Beyond the best few in one patch of the view, a landmark has no chance of a label. */
const PATCH_PX = 12;
const TRIES_PER_PATCH = 2;
/** Hidden landmarks are context: only the notable ones, and never a whole screenful. */
const MAX_HIDDEN_TRIED = 150;
const HIDDEN_SHARE_OF_CAP = 0.75;

function inTurn({ sightings, incumbents }: LayoutInput): Sighting[] {
  const hidden = sightings.filter((s) => !s.visible).slice(0, MAX_HIDDEN_TRIED);
  return [sightings.filter((s) => s.visible), hidden].flatMap((group) => {
    if (!incumbents) return group;
    const held: [number, Sighting][] = [];
    group.forEach((s, place) => incumbents.has(s.landmark.id) && held.push([place, s]));
    const ordered: Sighting[] = [];
    let next = 0;
    group.forEach((sighting, place) => {
      while (next < held.length && held[next]![0] * INCUMBENT_SHARE <= place) {
        ordered.push(held[next++]![1]);
      }
      if (!incumbents.has(sighting.landmark.id)) ordered.push(sighting);
    });
    return ordered;
  });
}

function extentRad({ body, stem }: PlacedLabel): number {
  return 2 * (body.halfLengthRad + stem.halfLengthRad) + body.radiusRad;
}

function swollen(label: PlacedLabel, byRad: number): PlacedLabel {
  const swell = (arc: Arc): Arc => ({ ...arc, radiusRad: arc.radiusRad + byRad });
  return { ...label, body: swell(label.body), stem: swell(label.stem) };
}

/**
 * Chooses and spaces labels in angles, around the whole circle, with no regard to the pose: so no
 * turn or shake can change the choice. A pinhole never draws two directions closer together than it
 * does mid-view, so labels that are clear of each other here are clear on any screen.
 */
export function* layOutLabels(input: LayoutInput): Job<Layout> {
  const { lens, metrics, maxLabels, incumbents } = input;
  const baselineDegAt = baselineOver(input.skyline, input.sightings);
  yield;
  const candidates = inTurn(input);
  const admit = crowdControl(lens, input.canRoll ?? false);
  const labels: PlacedLabel[] = [];
  const triesByPatch = new Map<number, number>();
  const patchesPerDeg = (RAD_PER_DEG * lens.focalPx) / PATCH_PX;
  let widestRad = 0;

  const attachments = (sighting: Sighting): ReturnType<typeof attachmentsFor> =>
    attachmentsFor(sighting, baselineDegAt(sighting.bearingDeg), lens, metrics);

  const hasRoom = (label: PlacedLabel): boolean => {
    const { anchor } = label.geometry;
    const cosNear = Math.cos(Math.min(Math.PI, widestRad + extentRad(label)));
    for (let i = 0; i < labels.length; i++) {
      const other = labels[i]!;
      if (dot(anchor, other.geometry.anchor) > cosNear && labelsClash(label, other)) return false;
    }
    return true;
  };

  const tryToPlace = (sighting: Sighting): void => {
    const { bearingDeg, elevationAngleDeg } = sighting;
    const patch =
      Math.floor(bearingDeg * patchesPerDeg) * 4096 + Math.floor(elevationAngleDeg * patchesPerDeg);
    const tries = triesByPatch.get(patch) ?? 0;
    const isIncumbent = incumbents?.has(sighting.landmark.id);
    if (tries >= TRIES_PER_PATCH && !isIncumbent) return;
    triesByPatch.set(patch, tries + 1);

    const lengthPx = metrics.lengthPx(sighting);
    for (const attachment of attachments(sighting)) {
      const label = shapeLabel(sighting, attachment, lengthPx, lens, metrics);
      const isNewcomer = incumbents && !isIncumbent;
      if (!hasRoom(isNewcomer ? swollen(label, NEWCOMER_SPARE_PX / lens.focalPx) : label)) continue;
      const cap = sighting.visible ? maxLabels : maxLabels * HIDDEN_SHARE_OF_CAP;
      if (!admit(bearingDeg, elevationAngleDeg, cap)) return;
      widestRad = Math.max(widestRad, extentRad(label));
      labels.push(label);
      return;
    }
  };

  for (let i = 0; i < candidates.length; i++) {
    if (i % 8 === 0) yield;
    tryToPlace(candidates[i]!);
  }

  return {
    labels,
    withPinned(sighting) {
      const own = labels.find((label) => label.geometry.id === sighting.landmark.id);
      const pinned =
        own ??
        shapeLabel(sighting, attachments(sighting)[0]!, metrics.lengthPx(sighting), lens, metrics);
      return [pinned, ...labels.filter((label) => label !== own && !labelsClash(label, pinned))];
    },
  };
}
