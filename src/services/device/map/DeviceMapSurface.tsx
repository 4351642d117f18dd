import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  Marker,
  type CameraRef,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, View, type NativeSyntheticEvent } from 'react-native';

import { logError } from '../../../lib/async/logError';
import { MAX_ZOOM, MIN_ZOOM } from '../../../map/camera';
import { OVERLAY_TOLERANCE } from '../../../map/mapStyle';
import type { MapMarker, MapOverlay, MapSurfaceProps } from '../../../map/mapSurfaceProps';

type RegionEvent = NativeSyntheticEvent<ViewStateChangeEvent>;

const ZOOM_TOLERANCE = 0.01;

const OverlaySource = memo(function OverlaySource({ id, data, layers }: MapOverlay): ReactElement {
  // GeoJSONSource would serialize an object again whenever a layer's paint changes.
  const serializedData = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource id={id} data={serializedData} tolerance={OVERLAY_TOLERANCE}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

const MarkerView = memo(function MarkerView(marker: MapMarker): ReactElement {
  const { id, position, anchor, label, isSelected, onPress, content } = marker;
  return (
    <Marker
      id={id}
      lngLat={[position.lon, position.lat]}
      anchor={anchor}
      style={{ zIndex: isSelected ? 2 : 1 }}
      onPress={() => onPress?.()}
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        aria-selected={isSelected}
        accessibilityActions={onPress && [{ name: 'activate' }]}
        onAccessibilityAction={() => onPress?.()}
      >
        {content}
      </View>
    </Marker>
  );
});

/** Android also sets `userInteraction` for an animation that the app starts, and then sets `animated` too. */
function isGesture({ userInteraction, animated }: ViewStateChangeEvent): boolean {
  return userInteraction && !(Platform.OS === 'android' && animated);
}

export function DeviceMapSurface(props: MapSurfaceProps): ReactElement {
  const { overlays, markers, camera, onViewportChange, onGestureStart } = props;
  const [initial] = useState({ baseStyle: props.baseStyle, camera });
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const cameraRef = useRef<CameraRef>(null);
  const lastZoomRef = useRef<number>(null);

  // The native camera ignores a move until it is attached to a loaded map.
  useEffect(() => {
    if (!isStyleLoaded) return;
    const { center, zoom, durationMs, easing } = camera;
    cameraRef.current
      ?.setStop({
        center: [center.lon, center.lat],
        zoom,
        duration: durationMs,
        easing: durationMs > 0 ? easing : undefined,
      })
      .catch(logError);
  }, [camera, isStyleLoaded]);

  function isCameraZoom(zoom: number | null): boolean {
    return zoom !== null && Math.abs(zoom - camera.zoom) < ZOOM_TOLERANCE;
  }

  function reportViewport({ nativeEvent: { center, zoom } }: RegionEvent): void {
    if (!isStyleLoaded) return;
    // A double tap is an animation on Android. Unlike the app's own, it leads away from the camera's zoom.
    if (Platform.OS === 'android' && isCameraZoom(lastZoomRef.current) && !isCameraZoom(zoom))
      onGestureStart();
    lastZoomRef.current = zoom;
    onViewportChange({ center: { lon: center[0], lat: center[1] }, zoom });
  }

  return (
    <MapLibreMap
      mapStyle={initial.baseStyle}
      // A SurfaceView ignores the clipping and the screen transitions of its ancestors.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attribution={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onRegionWillChange={({ nativeEvent }) => {
        if (isGesture(nativeEvent)) onGestureStart();
      }}
      onRegionIsChanging={reportViewport}
      onRegionDidChange={reportViewport}
    >
      <Camera
        ref={cameraRef}
        initialViewState={{
          center: [initial.camera.center.lon, initial.camera.center.lat],
          zoom: initial.camera.zoom,
        }}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      {overlays.map((overlay) => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
      {markers.map((marker) => (
        <MarkerView key={marker.id} {...marker} />
      ))}
    </MapLibreMap>
  );
}
