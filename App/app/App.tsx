import { Text } from 'react-native';
import type { ReactElement } from 'react';

export default function App(): ReactElement {
  return <Text>Home Equipment</Text>;
}
