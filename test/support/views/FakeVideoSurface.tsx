import { View } from 'react-native';

export function FakeVideoSurface() {
  return <View testID="videoSurface" />;
}
