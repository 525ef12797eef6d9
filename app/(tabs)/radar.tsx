export { RadarScreen as default } from '@features/radar/RadarScreen';
