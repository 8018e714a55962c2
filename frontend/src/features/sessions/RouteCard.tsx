import { sessionApi, type SessionDetail } from '@club/core/contract/session-detail';
import { runsOf, unwrapped, type Position } from '@club/core/training/route';
import type { FeatureCollection } from 'geojson';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';
import { useRead } from '@/api';
import type { RouteMapProps } from '@/platform/route-map';
import { RouteMap } from '@/platform/RouteMap';
import { Card, HUES, RADIUS, SPACE, SPORT_LOOK, Text, useTheme, useWide, type Hue } from '@/ui';
import { extentOf, useCursorIndex } from '@/ui/charts';
import { RouteLine, RoutePath } from '@/ui/RouteLine';
import type { Columns } from './figures';
import { useSelection, type Focus } from './focus';
import { mapStyleOf } from './map-style';

interface Ink {
  color: string;
  size: number;
}

/** What lies on top of the route, whichever way it is drawn. */
interface Marks {
  stretch: Ink & { lines: Position[][] };
  points: (Ink & { at: Position })[];
}

function positionsOf({ lat, lon }: Columns): (Position | null)[] {
  const firstLon = lon?.find((value) => value !== null) ?? 0;
  return (lat ?? []).map((north, index) =>
    north === null ? null : [north, unwrapped(lon?.[index] ?? firstLon, firstLon)],
  );
}

const lonLat = ([lat, lon]: Position): [number, number] => [lon, lat];

const geoJsonOf = ({ stretch: { lines, ...ink }, points }: Marks): FeatureCollection => ({
  type: 'FeatureCollection',
  features: [
    ...lines.map((line) => ({
      type: 'Feature' as const,
      properties: ink,
      geometry: { type: 'LineString' as const, coordinates: line.map(lonLat) },
    })),
    ...points.map(({ at, ...properties }) => ({
      type: 'Feature' as const,
      properties,
      geometry: { type: 'Point' as const, coordinates: lonLat(at) },
    })),
  ],
});

interface DrawingProps {
  lines: Position[][];
  hue: Hue;
  height: number;
  marks: Marks;
}

function OnMap({ lines, hue, marks, ...map }: DrawingProps & Pick<RouteMapProps, 'token' | 'onFail'>): ReactElement {
  const theme = useTheme();
  const mapStyle = useMemo(() => mapStyleOf(theme), [theme]);
  const route = useMemo(() => geoJsonOf({ stretch: { lines, color: HUES[hue], size: 3.5 }, points: [] }), [lines, hue]);
  const bounds = useMemo((): RouteMapProps['bounds'] => {
    const [[south, north], [west, east]] = [
      extentOf(lines.flat().map(([lat]) => lat)),
      extentOf(lines.flat().map(([, lon]) => lon)),
    ];
    return [
      [west, south],
      [east, north],
    ];
  }, [lines]);
  return (
    <View role="group" aria-label="The route on a map" style={{ borderRadius: RADIUS.control, overflow: 'hidden' }}>
      <RouteMap {...map} {...{ mapStyle, route, bounds }} marks={geoJsonOf(marks)} ringColor={theme.card} />
    </View>
  );
}

function Plain({ marks: { stretch, points }, ...route }: DrawingProps): ReactElement {
  const { card } = useTheme();
  return (
    <RouteLine {...route}>
      {(project) => (
        <>
          <RoutePath lines={stretch.lines} project={project} color={stretch.color} width={stretch.size} />
          {points.map(({ at, color, size }, index) => (
            <Circle
              key={index}
              cx={project(at)[0]}
              cy={project(at)[1]}
              r={size + 1}
              fill={color}
              stroke={card}
              strokeWidth={2}
            />
          ))}
        </>
      )}
    </RouteLine>
  );
}

/** The route with the cursor and the selection on it: on a map while Mapbox answers, and else as a plain line. */
export function RouteCard({
  session,
  columns,
  focus,
}: {
  session: SessionDetail;
  columns: Columns;
  focus: Focus;
}): ReactElement | null {
  const token = useRead(sessionApi.map, {}).data?.token;
  const [failed, setFailed] = useState(false);
  const onFail = useCallback(() => setFailed(true), []);
  const positions = useMemo(() => positionsOf(columns), [columns]);
  const lines = useMemo(() => runsOf(positions), [positions]);
  const [span, index, { text }, wide] = [useSelection(focus), useCursorIndex(focus.cursor), useTheme(), useWide()];
  const selected = useMemo(
    () =>
      span ? runsOf(positions.filter((_, row) => columns.t[row]! >= span.from && columns.t[row]! <= span.to)) : [],
    [span, positions, columns],
  );
  if (lines.length === 0) return null;

  const whole = session.route === 'whole';
  const points = [
    { at: whole && lines.at(-1)!.at(-1), color: HUES.red, size: 5 },
    { at: whole && lines[0]![0], color: HUES.green, size: 4 },
    { at: index !== null && positions[index], color: HUES.blue, size: 7 },
  ].flatMap(({ at, ...ink }) => (at ? { at, ...ink } : []));
  const drawing = {
    lines,
    hue: SPORT_LOOK[session.sport].hue,
    height: wide ? 340 : 240,
    marks: { stretch: { lines: selected, color: text, size: 5 }, points },
  };
  const caption = [
    !whole && 'The start and the end are hidden, with their pace and altitude.',
    session.routeHidden && 'Club mates do not see this route.',
    failed && 'The map could not be loaded.',
  ].filter(Boolean);
  return (
    <Card style={{ padding: SPACE.s, gap: SPACE.xs }}>
      {token && !failed ? <OnMap {...drawing} token={token} onFail={onFail} /> : <Plain {...drawing} />}
      {caption.length > 0 && (
        <Text variant="meta" centered>
          {caption.join(' ')}
        </Text>
      )}
    </Card>
  );
}
