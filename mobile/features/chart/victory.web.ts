// The same parts as Victory makes them for browsers, where victory-native's props are not valid.
export { Circle, Line, Path, Text } from 'victory-core';
