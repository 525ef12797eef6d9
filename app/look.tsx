export { LookScreen as default } from '@features/horizon/LookScreen';
