export { ThemesScreen as default } from '../../../features/themes/themes-screen';
