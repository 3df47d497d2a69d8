// One chunk for both: Metro would move what two chunks share into the first download.
export { CompareScreen } from '../compare/compare-screen';
export { IndicatorScreen } from '../indicator/indicator-screen';
