export { FirstScreen as default } from '@features/shell/FirstScreen';
