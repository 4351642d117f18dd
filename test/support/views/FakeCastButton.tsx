import { View } from 'react-native';

import type { CastButtonProps } from '../../../src/ui/playbackViewProps';

export function FakeCastButton({ label }: CastButtonProps) {
  return <View accessible role="button" aria-label={label} />;
}
