export { FollowedThemesScreen as default } from '../../../features/alerts/followed-themes-screen';
