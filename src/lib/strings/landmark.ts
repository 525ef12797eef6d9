export const landmark = {
  distance: 'Distance',
  bearing: 'True bearing',
  elevation: 'Elevation',
  groundElevation: 'Elevation, estimated',
  // In this typeface a tilde looks like a minus sign.
  about: '≈{{height}}',
  inView: 'in view',
  hidden: 'behind terrain',
  tooFar: 'out of sight',
  height: '{{height}} tall',
  here: 'You are here',
  setViewpoint: 'Set as viewpoint',
  showOnMap: 'Show on map',
  saved: 'Saved',
};
