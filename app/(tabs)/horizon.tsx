export { HorizonScreen as default } from '@features/horizon/HorizonScreen';
