export { IndicatorScreen as default } from '../../features/navigation/lazy-screens';
