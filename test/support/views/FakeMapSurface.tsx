import { screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';

import type { MapSurfaceProps } from '../../../src/map/mapSurfaceProps';

/** Renders the markers, so that a test can press a pin by its label. */
export function FakeMapSurface({ markers }: MapSurfaceProps) {
  return (
    <View testID="map.surface">
      {markers.map(({ id, label, isSelected, onPress, content }) => (
        <Pressable
          key={id}
          role={onPress ? 'button' : 'img'}
          aria-label={label}
          aria-selected={isSelected}
          onPress={onPress}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}

/** Returns what the mounted map was last asked to draw. */
export function getMapProps(): MapSurfaceProps {
  return screen.UNSAFE_getByType(FakeMapSurface).props as MapSurfaceProps;
}

export function getOverlayFeatures(
  overlayId: 'grid' | 'route' | 'recent' | 'tail' | 'crowdedPins' | 'start' | 'cursor',
) {
  return getMapProps().overlays.find(({ id }) => id === overlayId)!.data.features;
}
