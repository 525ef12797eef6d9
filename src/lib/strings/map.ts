export const map = {
  canvas: 'Map. Arrow keys move it; plus and minus zoom',
  search: 'Search landmarks',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  showViewpoint: 'Show the viewpoint',
  setViewpoint: 'Set viewpoint at map center',
  viewpoint: 'Viewpoint',
  notDownloaded: 'Area not downloaded',
  failed: 'The map could not be shown',
  failedHint:
    'It needs WebGL, and a connection until the app is stored. Radar works without either.',
  credits: { mapbox: '© Mapbox', openStreetMap: '© OpenStreetMap', improve: 'Improve this map' },
};
