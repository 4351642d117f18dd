import { useMemo } from 'react';

import type { Coordinates } from '../lib/geo/coordinates';
import type { MapMarker } from './mapSurfaceProps';
import { PinSymbol } from './MapSymbols';
import { selectSpacedPins } from './pinSpacing';

/** Pins are thinned again each time the zoom changes by this much. */
const ZOOM_STEP = 0.25;

export interface MapPin extends Coordinates {
  id: string;
  number: number;
  label: string;
}

interface PinOptions {
  pins: readonly MapPin[];
  selectedPinId?: string | null;
  onPinPress?: (pinId: string) => void;
}

/** A pin without room shows only as a dot on the route, until it is selected or the user zooms in. */
export function usePinMarkers(
  { pins, selectedPinId, onPinPress }: PinOptions,
  zoom: number,
): { markers: MapMarker[]; crowdedPins: MapPin[] } {
  const steppedZoom = Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP;
  const spacedPins = useMemo(() => selectSpacedPins(pins, steppedZoom), [pins, steppedZoom]);
  const crowdedPins = useMemo(() => pins.filter((pin) => !spacedPins.includes(pin)), [pins, spacedPins]);
  const markers = useMemo(
    () =>
      pins
        .filter((pin) => pin.id === selectedPinId || spacedPins.includes(pin))
        .map(({ id, number, label, lat, lon }): MapMarker => ({
          id,
          label,
          position: { lat, lon },
          anchor: 'bottom',
          isSelected: id === selectedPinId,
          onPress: () => onPinPress?.(id),
          content: <PinSymbol number={number} isSelected={id === selectedPinId} />,
        })),
    [pins, spacedPins, selectedPinId, onPinPress],
  );
  return { markers, crowdedPins };
}
