export const radar = {
  orientation: 'Orientation',
  north: 'North-up',
  heading: 'Heading-up',
  northMark: 'N',
  northMarker: 'North',
  disc: 'Radar, {{radius}} to the outer ring',
  thinned: 'Showing {{shown}} of {{total}}: the best ranked of each kind that fit.',
  noCompass: 'Heading-up needs a compass, and permission to use it.',
};
