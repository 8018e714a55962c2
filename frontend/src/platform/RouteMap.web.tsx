import type { GeoJSONSource, Map } from 'mapbox-gl';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { RouteMapProps } from './route-map';

export function RouteMap({
  token,
  mapStyle,
  bounds,
  height,
  route,
  marks,
  ringColor,
  onFail,
}: RouteMapProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);

  useEffect(() => {
    let [created, gone] = [null as Map | null, false];
    import('./mapbox.web')
      .then(({ createMap }) => {
        if (gone) return;
        created = createMap(container.current!, { token, mapStyle, bounds, ringColor });
        created.on('error', onFail).once('style.load', () => setMap(created));
      })
      .catch(onFail);
    return () => {
      gone = true;
      setMap(null);
      created?.remove();
    };
  }, [token, mapStyle, bounds, ringColor, onFail]);

  useEffect(() => void map?.getSource<GeoJSONSource>('route')?.setData(route), [map, route]);
  useEffect(() => void map?.getSource<GeoJSONSource>('marks')?.setData(marks), [map, marks]);
  return <div ref={container} style={{ height }} />;
}
