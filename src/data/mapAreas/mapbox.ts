/** The Static Tiles API, to be followed by `z/x/y` and the token. */
export function mapboxTilesUrl(): string {
  const address = process.env.EXPO_PUBLIC_MAPBOX_URL?.trim() || 'https://api.mapbox.com';
  return `${address.replace(/\/+$/, '')}/styles/v1/mapbox/outdoors-v12/tiles/512/`;
}

/** Empty in a build that has none. */
export function mapboxToken(): string {
  return process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim() ?? '';
}
