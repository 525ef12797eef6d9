export const DENVER = { lat: 39.7392, lon: -104.9903 };
export const SEATTLE = { lat: 47.6062, lon: -122.3321 };
/** Where the camera's picture was rendered from: 2,543 m up, level, facing 212°. */
export const ESTES_PARK = { lat: 40.4028, lon: -105.5105 };
export const MID_PACIFIC = { lat: 30, lon: -140 };

/** A link to a screen with a manual viewpoint. */
export function linkTo(screen, { lat, lon }, altitudeM = 0, altitudeRef = 'agl') {
  return `/${screen}?lat=${lat}&lon=${lon}&alt=${altitudeM}&ref=${altitudeRef}`;
}
