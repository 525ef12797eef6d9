export { LandmarkMap as default } from '@features/map/LandmarkMap';
