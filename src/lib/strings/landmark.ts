export const landmark = {
  distance: 'Distance',
  bearing: 'True bearing',
  elevation: 'Elevation',
  groundElevation: 'Ground, about',
  unknown: 'Unknown',
  inView: 'in view',
  hidden: 'behind terrain',
  beyondRadius: 'beyond the radius',
  height: '{{height}} tall',
  here: 'You are here',
  setViewpoint: 'Set as viewpoint',
  showOnMap: 'Show on map',
};
