import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useServices } from '../lib/services';

export default function Home(): ReactNode {
  return <Text>{useServices().apiUrl}</Text>;
}
