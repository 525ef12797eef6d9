import type { Landmark, LandmarkKind } from '@core/models/landmark';

/** What a source knows about how much a place matters. Merged places keep the most of each. */
export interface Standing {
  /** From the short list: 1 known locally, 2 across its region, 3 nationwide. */
  fame: number;
  population: number;
  /** 1 for a town with its own government or census count. */
  recognised: number;
  /** 1 where a USGS map sheet nearby is named after the place. */
  namesMapSheet: number;
  /** 1 for a site of the National Park Service. */
  parkService: number;
  /** 0 private strip, 1 open to all or military, 2 medium airport, 3 large. */
  airportClass: number;
  runwayM: number;
}

type Facts = Omit<Landmark, 'sourceId' | 'prominence'>;
type Editable<Fields> = { -readonly [Name in keyof Fields]: Fields[Name] };

/** One source's account of a place, and also what several accounts merge into. */
export interface Place extends Editable<Facts> {
  standing: Partial<Standing>;
  /** Other spellings, used only to recognise the place in another source. */
  aliases?: string[];
}

/** A current GNIS feature. Most are of classes that are no landmark, such as streams. */
export type Feature = Omit<Place, 'kind'> & { kind: LandmarkKind | null };

export type Log = (line: string) => void;

/** `gnis` for `gnis:204770`. */
export function sourceOf(id: string): string {
  return id.slice(0, id.indexOf(':'));
}

/** A fault in the input that the user can mend, shown without a stack trace. */
export class SourceError extends Error {}
