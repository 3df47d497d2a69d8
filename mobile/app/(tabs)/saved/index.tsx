export { SavedScreen as default } from '../../../features/navigation/lazy-screens';
