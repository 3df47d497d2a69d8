export { RequestScreen as default } from '../../../features/navigation/lazy-screens';
