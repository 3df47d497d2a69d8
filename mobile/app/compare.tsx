export { CompareScreen as default } from '../features/navigation/lazy-screens';
