export { TerrainScreen as default } from '@features/terrain/TerrainScreen';
