type PlacesFault =
  'unset' | 'offline' | 'unreachable' | 'timeout' | 'refused' | 'malformed' | 'oversized';

export class PlacesError extends Error {
  override readonly name = 'PlacesError';

  constructor(readonly fault: PlacesFault) {
    super(`Online search failed: ${fault}.`);
  }
}
