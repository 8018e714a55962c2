// A module of its own, so that the library is fetched only when a map is shown.
import 'mapbox-gl/dist/mapbox-gl.css';
import { Map } from 'mapbox-gl';
import { MAP_PADDING, type RouteMapProps } from './route-map';

export function createMap(
  container: HTMLElement,
  { token, mapStyle, bounds, ringColor }: Pick<RouteMapProps, 'token' | 'mapStyle' | 'bounds' | 'ringColor'>,
): Map {
  const map = new Map({
    container,
    accessToken: token,
    style: mapStyle,
    bounds,
    fitBoundsOptions: { padding: MAP_PADDING },
    maxZoom: 17,
    cooperativeGestures: true,
    dragRotate: false,
    touchPitch: false,
    // Its other usage events have no switch. The page's content policy keeps them from being sent.
    performanceMetricsCollection: false,
  });
  map.once('style.load', () => {
    for (const source of ['route', 'marks']) {
      map.addSource(source, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
      map.addLayer({
        source,
        id: `${source}-lines`,
        type: 'line',
        layout: { 'line-join': 'round', 'line-cap': 'round' },
        paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'size'] },
      });
      map.addLayer({
        source,
        id: `${source}-points`,
        type: 'circle',
        filter: ['==', ['geometry-type'], 'Point'],
        paint: {
          'circle-color': ['get', 'color'],
          'circle-radius': ['get', 'size'],
          'circle-stroke-width': 2,
          'circle-stroke-color': ringColor,
        },
      });
    }
  });
  return map;
}
