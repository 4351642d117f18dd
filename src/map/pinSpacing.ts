import type { Coordinates } from '../lib/geo/coordinates';
import { measureDistanceFromCenter } from './camera';

/** Up to this many pins are all drawn, even where they overlap. */
const MAX_UNTHINNED_COUNT = 12;
/** The width of a pin's head, in dp. */
const MIN_PIN_SPACING = 32;

/** Returns the pins that have room at `zoom`, in order. A later pin takes precedence. */
export function selectSpacedPins<Pin extends Coordinates>(
  pins: readonly Pin[],
  zoom: number,
): readonly Pin[] {
  if (pins.length <= MAX_UNTHINNED_COUNT) return pins;
  const spacedPins: Pin[] = [];
  for (const pin of [...pins].reverse()) {
    const hasRoom = spacedPins.every(
      (other) => measureDistanceFromCenter({ center: other, zoom }, pin) >= MIN_PIN_SPACING,
    );
    if (hasRoom) spacedPins.unshift(pin);
  }
  return spacedPins;
}
