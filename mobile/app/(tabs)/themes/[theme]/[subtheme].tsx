export { SubthemeScreen as default } from '../../../../features/themes/subtheme-screen';
