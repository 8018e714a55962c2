import type { FeatureCollection } from 'geojson';
import type { StyleSpecification } from 'mapbox-gl';

export type MapStyle = StyleSpecification;

export interface RouteMapProps {
  token: string;
  mapStyle: MapStyle;
  /** South-west and north-east, each as longitude and latitude. */
  bounds: [[number, number], [number, number]];
  height: number;
  /** Lines and points, each with a `color` and a `size`. The route is apart because the marks change as a finger moves. */
  route: FeatureCollection;
  marks: FeatureCollection;
  /** The ring around a point. */
  ringColor: string;
  onFail: () => void;
}

export const MAP_PADDING = 32;
