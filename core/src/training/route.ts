export type Position = [lat: number, lon: number];

export const METRES_PER_DEGREE = 111_195;
const RADIANS = Math.PI / 180;

/** Degrees east of `from`, the short way round, so that a route may cross the date line. */
const degreesEast = (from: number, lon: number): number => ((lon - from + 540) % 360) - 180;

const MARGIN_M = 310;
const MIN_SHIFT_M = 60;
const MAX_SHIFT_M = 200;

/**
 * A test for whether a position lies in the circle around any of the ends. The circles are shifted by a direction and
 * a length that come from the athlete's two secret numbers, each from 0 to 1. The radius is the same for everyone and
 * so says nothing about the shift.
 */
export function hiddenAround(ends: Position[], [turn, reach]: [number, number]): (lat: number, lon: number) => boolean {
  const shiftM = MIN_SHIFT_M + Math.sqrt(reach) * (MAX_SHIFT_M - MIN_SHIFT_M);
  const [northM, eastM] = [shiftM * Math.cos(2 * Math.PI * turn), shiftM * Math.sin(2 * Math.PI * turn)];
  const circles = ends.map(([lat, lon]) => ({ lat, lon, eastScale: METRES_PER_DEGREE * Math.cos(lat * RADIANS) }));
  return (lat, lon) =>
    circles.some(
      (end) =>
        ((lat - end.lat) * METRES_PER_DEGREE - northM) ** 2 +
          (degreesEast(end.lon, lon) * end.eastScale - eastM) ** 2 <=
        (MARGIN_M + MAX_SHIFT_M) ** 2,
    );
}

/** The unbroken runs of a line in which null marks a break. */
export function runsOf<T>(points: readonly (T | null)[]): T[][] {
  const runs: T[][] = [[]];
  for (const point of points) {
    if (point === null) runs.push([]);
    else runs.at(-1)!.push(point);
  }
  return runs.filter((run) => run.length > 1);
}

/** The longitude within half a turn of `near`, which may lie beyond ±180. */
export const unwrapped = (lon: number, near: number): number => near + degreesEast(near, lon);

/** A Mercator projection that fits the positions, centred and undistorted, into a box. North is up. */
export function fitProjection(
  positions: Position[],
  width: number,
  height: number,
  padding: number,
): (position: Position) => [x: number, y: number] {
  const firstLon = positions[0]?.[1] ?? 0;
  const flat = ([lat, lon]: Position): [number, number] => [
    degreesEast(firstLon, lon) * RADIANS,
    -Math.asinh(Math.tan(lat * RADIANS)),
  ];
  const points = positions.map(flat);
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    (width - 2 * padding) / (right - left || 1e-9),
    (height - 2 * padding) / (bottom - top || 1e-9),
  );
  return (position) => {
    const [x, y] = flat(position);
    return [width / 2 + (x - (left + right) / 2) * scale, height / 2 + (y - (top + bottom) / 2) * scale];
  };
}
