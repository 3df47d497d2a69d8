export { ScreenStack as default } from '../../../features/navigation/screen-stack';

export const unstable_settings = { anchor: 'index' };
