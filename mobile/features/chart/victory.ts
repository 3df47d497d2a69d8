export { Circle, Line, Path, Text } from 'victory-native';
