import 'maplibre-gl/dist/maplibre-gl.css';

import {
  addProtocol,
  Map as MapLibreMap,
  Marker,
  type AddLayerObject,
  type GeoJSONSource,
  type StyleSpecification,
} from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { logError } from '../../../src/lib/async/logError';
import { MAX_ZOOM, MIN_ZOOM } from '../../../src/map/camera';
import { OVERLAY_TOLERANCE } from '../../../src/map/mapStyle';
import type { MapMarker, MapOverlay, MapSurfaceProps } from '../../../src/map/mapSurfaceProps';

addProtocol('pmtiles', new Protocol().tile);

function OverlaySource({ map, id, data, layers }: MapOverlay & { map: MapLibreMap }): null {
  useEffect(() => {
    const source = map.getSource<GeoJSONSource>(id);
    if (source) source.setData(data);
    else map.addSource(id, { type: 'geojson', data, tolerance: OVERLAY_TOLERANCE });
  }, [map, id, data]);

  useEffect(() => {
    for (const layer of layers) {
      // The two renderers depend on different versions of the style specification's types.
      if (!map.getLayer(layer.id)) map.addLayer(layer as AddLayerObject);
      Object.entries(layer.paint ?? {}).forEach(([name, value]) =>
        map.setPaintProperty(layer.id, name, value),
      );
    }
  }, [map, layers]);

  return null;
}

function MarkerView({ map, marker }: { map: MapLibreMap; marker: MapMarker }): ReactElement {
  const { position, anchor, label, isSelected, onPress, content } = marker;
  const elementRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!elementRef.current) return;
    const mapMarker = new Marker({ element: elementRef.current, anchor })
      .setLngLat([position.lon, position.lat])
      .addTo(map);
    return () => void mapMarker.remove();
  }, [map, anchor, position.lon, position.lat]);

  // MapLibre moves the inner element into its own container. React removes only the outer one.
  return (
    <div>
      <div
        ref={elementRef}
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        aria-selected={isSelected}
        onClick={onPress}
        style={{ zIndex: isSelected ? 2 : 1 }}
      >
        {content}
      </div>
    </div>
  );
}

/** Draws with maplibre-gl what the phone draws with MapLibre Native. */
export function PreviewMapSurface(props: MapSurfaceProps): ReactElement {
  const { overlays, markers, camera } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const [isIdle, setIsIdle] = useState(false);

  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new MapLibreMap({
        container,
        style: props.baseStyle as StyleSpecification,
        center: camera.center,
        zoom: camera.zoom,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
      }),
  );
  const reportViewport = useEffectEvent((map: MapLibreMap) => {
    const { lat, lng } = map.getCenter().wrap();
    props.onViewportChange({ center: { lat, lon: lng }, zoom: map.getZoom() });
  });
  const reportGesture = useEffectEvent(() => props.onGestureStart());

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    map.touchZoomRotate.disableRotation();
    map.on('style.load', () => setLoadedMap(map));
    map.on('move', () => reportViewport(map));
    map.on('movestart', ({ originalEvent }) => originalEvent && reportGesture());
    map.on('dataloading', () => setIsIdle(false));
    map.on('idle', () => setIsIdle(true));
    map.on('error', ({ error }) => logError(error));
    return () => {
      setLoadedMap(null);
      map.remove();
    };
  }, []);

  useEffect(() => {
    const { center, zoom, durationMs, easing } = camera;
    loadedMap?.easeTo({
      center,
      zoom,
      duration: durationMs,
      ...(easing === 'linear' && { easing: (progress: number) => progress }),
    });
  }, [loadedMap, camera]);

  return (
    <div
      ref={containerRef}
      data-testid="map.surface"
      aria-busy={!isIdle}
      style={{ flex: 1, isolation: 'isolate' }}
    >
      {loadedMap &&
        overlays.map((overlay) => <OverlaySource key={overlay.id} map={loadedMap} {...overlay} />)}
      {loadedMap && markers.map((marker) => <MarkerView key={marker.id} map={loadedMap} marker={marker} />)}
    </div>
  );
}
