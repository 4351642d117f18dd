import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';

import type { Coordinates } from '../lib/geo/coordinates';

/** North is always up. At zoom 0 the world is 512 dp wide, as in MapLibre. */
export interface Viewport {
  center: Coordinates;
  zoom: number;
}

export interface CameraMove extends Viewport {
  /** 0 jumps. */
  durationMs: number;
  easing: 'linear' | 'ease';
}

export type OverlayLayer = LineLayerSpecification | CircleLayerSpecification;

/** A GeoJSON source and the layers that draw it. `data` is sent to the renderer when its identity changes. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: readonly OverlayLayer[];
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  anchor: 'center' | 'bottom';
  label: string;
  /** A selected marker is drawn above the others. */
  isSelected?: boolean;
  onPress?: () => void;
  content: ReactElement;
}

/** What a map renderer draws. The rules that produce it are in this directory, and are the same for each. */
export interface MapSurfaceProps {
  /** Read once, on mount. */
  baseStyle: StyleSpecification;
  /** Bottom to top. The ids of the overlays and of their layers never change. */
  overlays: readonly MapOverlay[];
  markers: readonly MapMarker[];
  /** Each new object moves the camera. */
  camera: CameraMove;
  onViewportChange: (viewport: Viewport) => void;
  /** The user has begun to pan or zoom. */
  onGestureStart: () => void;
}
