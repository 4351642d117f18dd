import { View } from 'react-native';

/** Jest has no GL context, so the scene is not rendered. Make it throw to model a phone without GL. */
export const Canvas = jest.fn(() => <View testID="gauges.boatCanvas" />);
