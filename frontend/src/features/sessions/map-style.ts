import type { MapStyle } from '@/platform/route-map';
import { HUES, type Palette } from '@/ui';

/** A quiet map in the app's own colours, so that the route stands out. Only tiles and letters come from Mapbox. */
export function mapStyleOf({ page, muted, dark }: Palette): MapStyle {
  const streets = (layer: string) => ({ id: layer, source: 'streets', 'source-layer': layer });
  return {
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {
      streets: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' },
      terrain: { type: 'vector', url: 'mapbox://mapbox.mapbox-terrain-v2' },
    },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': page } },
      {
        ...streets('landuse'),
        type: 'fill',
        filter: ['match', ['get', 'class'], ['wood', 'park', 'grass', 'scrub'], true, false],
        paint: { 'fill-color': HUES.green, 'fill-opacity': 0.12 },
      },
      {
        id: 'contour',
        source: 'terrain',
        'source-layer': 'contour',
        type: 'line',
        paint: { 'line-color': HUES.slate, 'line-opacity': 0.14 },
      },
      { ...streets('water'), type: 'fill', paint: { 'fill-color': HUES.sky, 'fill-opacity': 0.3 } },
      { ...streets('waterway'), type: 'line', paint: { 'line-color': HUES.sky, 'line-opacity': 0.4 } },
      {
        ...streets('road'),
        type: 'line',
        paint: {
          'line-color': HUES.slate,
          'line-opacity': dark ? 0.6 : 0.35,
          'line-width': ['match', ['get', 'class'], ['motorway', 'trunk', 'primary'], 2.2, ['path', 'track'], 0.6, 1.2],
        },
      },
      {
        ...streets('place_label'),
        type: 'symbol',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['DIN Pro Medium', 'Arial Unicode MS Regular'],
          'text-size': 12,
          'text-padding': 12,
        },
        paint: { 'text-color': muted, 'text-halo-color': page, 'text-halo-width': 1.5 },
      },
    ],
  };
}
