import { buffer } from 'node:stream/consumers';
import { FitBaseType, FitEncoder } from 'fit-file-parser';
import { ZipFile } from 'yazl';

const METRES_PER_DEGREE = 111_195.08;
const FIT_EPOCH_SEC = 631_065_600;
const { Enum, Uint8, Uint16, Uint32, Sint32, Byte } = FitBaseType;
const SIZES = { [Enum]: 1, [Uint8]: 1, [Uint16]: 2, [Uint32]: 4, [Sint32]: 4 };

const FIT_SPORTS = {
  none: [0, 0],
  run: [1, 0],
  bike: [2, 0],
  mtb: [2, 8],
  trainer: [2, 6],
  ebike: [21, 0],
  transition: [3, 0],
  swim: [5, 18],
  pool: [5, 17],
  ski: [12, 0],
  alpine: [13, 0],
};

/**
 * The points of a workout that heads north. `hr`, `powerW`, `speedMps`, `altM`, `cadence` and `offRouteM` are numbers
 * or functions of the elapsed second. `durationSec` is timer time, and `stop: [fromSec, toSec]` stops the timer.
 */
export function pointsOf({
  start = '2026-03-02T08:00:00Z',
  durationSec = 3600,
  stepSec = 1,
  stop = [0, 0],
  gps = true,
  speedMps = 3,
  ...sensors
} = {}) {
  const at = (value, second) => (typeof value === 'function' ? value(second) : value);
  const points = [];
  for (let second = 0, distanceM = 0; second <= durationSec + stop[1] - stop[0]; second += stepSec) {
    if (second > stop[0] && second < stop[1]) continue;
    if (second > 0 && second !== stop[1]) distanceM += at(speedMps, second) * stepSec;
    const lat = 47 + (distanceM + (at(sensors.offRouteM, second) ?? 0)) / METRES_PER_DEGREE;
    const values = ['hr', 'powerW', 'altM', 'cadence'].map((name) => [name, at(sensors[name], second)]);
    points.push({
      timeSec: Date.parse(start) / 1000 + second,
      distanceM,
      speedMps: at(speedMps, second),
      ...(gps && { lat, lon: at(sensors.lon, second) ?? 8 }),
      ...Object.fromEntries(values),
    });
  }
  return points;
}

/** `messages` are `[globalNumber, [fieldNumber, baseType, value]…]`. A field whose value is not a number is left out. */
export function encodeFit(messages) {
  const encoder = new FitEncoder();
  for (const [number, ...fields] of messages) {
    const written = fields
      .filter(([, , value]) => value instanceof Uint8Array || Number.isFinite(value))
      .map(([field, baseType, value]) =>
        value instanceof Uint8Array
          ? { number: field, baseType, size: value.length, value }
          : { number: field, baseType, size: SIZES[baseType], value: Math.round(value) },
      );
    encoder.writeMessage(number, written, number % 16);
  }
  return Buffer.from(encoder.close());
}

const time = (field, epochSec) => [field, Uint32, epochSec - FIT_EPOCH_SEC];
const semicircles = (degrees) => (degrees * 2 ** 31) / 180;
const span = (startSec, elapsedSec, timerSec) => [
  time(2, startSec),
  [7, Uint32, elapsedSec * 1000],
  [8, Uint32, timerSec * 1000],
];

/** Builders of single FIT messages, for files that `fitFile` cannot describe. */
export const fit = {
  fileId: (type = 4) => [0, [0, Enum, type], [1, Uint16, 255]],
  record: (point) => [
    20,
    time(253, point.timeSec),
    [0, Sint32, semicircles(point.lat)],
    [1, Sint32, semicircles(point.lon)],
    [78, Uint32, (point.altM + 500) * 5],
    [3, Uint8, point.hr],
    [4, Uint8, point.cadence],
    [5, Uint32, point.distanceM * 100],
    [73, Uint32, point.speedMps * 1000],
    [7, Uint16, point.powerW],
    [8, Byte, point.packed],
  ],
  timer: (timeSec, type) => [21, time(253, timeSec), [0, Enum, 0], [1, Enum, type === 'start' ? 0 : 4]],
  sport: (sport) => [12, [0, Enum, FIT_SPORTS[sport][0]], [1, Enum, FIT_SPORTS[sport][1]]],
  lap: ({ sport, startSec, timerSec }) => [19, ...span(startSec, timerSec, timerSec), [25, Enum, FIT_SPORTS[sport][0]]],
  length: (startSec, seconds) => [
    101,
    time(2, startSec),
    [3, Uint32, seconds * 1000],
    [4, Uint32, seconds * 1000],
    [12, Enum, 1],
  ],
  session: ({ sport, startSec, timerSec, elapsedSec = timerSec, distanceM, poolM, avgHr }) => [
    18,
    time(253, startSec),
    ...span(startSec, elapsedSec, timerSec),
    [5, Enum, FIT_SPORTS[sport][0]],
    [6, Enum, FIT_SPORTS[sport][1]],
    [9, Uint32, distanceM * 100],
    [16, Uint8, avgHr],
    [44, Uint16, poolM * 100],
  ],
  activity: (timeSec, utcOffsetMin) => [34, time(253, timeSec), time(5, timeSec + utcOffsetMin * 60)],
};

function legMessages({ sport = 'bike', stop, ...options }) {
  const points = pointsOf({ speedMps: sport === 'bike' ? 8 : 3, stop, ...options });
  const [{ timeSec: startSec }, { timeSec: endSec, distanceM }] = [points[0], points.at(-1)];
  const stoppedSec = stop ? stop[1] - stop[0] : 0;
  return [
    ...points.map(fit.record),
    ...(stop ? [fit.timer(startSec + stop[0], 'stop'), fit.timer(startSec + stop[1], 'start')] : []),
    fit.session({
      sport,
      startSec,
      elapsedSec: endSec - startSec,
      timerSec: endSec - startSec - stoppedSec,
      distanceM,
    }),
    fit.activity(endSec, options.utcOffsetMin),
  ];
}

/** One leg for each argument: the options of `pointsOf`, a `sport` of `FIT_SPORTS` (a ride by default) and `utcOffsetMin`. */
export const fitFile = (first = {}, ...more) => encodeFit([fit.fileId(), ...[first, ...more].flatMap(legMessages)]);

const tag = (name, value) => (value === undefined || value === '' ? '' : `<${name}>${value}</${name}>`);
const iso = (timeSec) => new Date(timeSec * 1000).toISOString();

/** The options of `pointsOf`, the track's `type` (a run by default, none with '') and `name`, and `repeats` of its segment. */
export function gpxFile({ type = 'running', name = undefined, repeats = 1, ...options } = {}) {
  const points = pointsOf(options).map(({ lat, lon, altM, timeSec, hr, cadence, powerW }) => {
    const sensors = tag('power', powerW) + tag('x:TrackPointExtension', tag('x:hr', hr) + tag('x:cad', cadence));
    const inside = tag('ele', altM?.toFixed(1)) + tag('time', iso(timeSec)) + tag('extensions', sensors);
    return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${inside}</trkpt>\n`;
  });
  const track = tag('name', name) + tag('type', type) + tag('trkseg', points.join('')).repeat(repeats);
  const spaces =
    'xmlns="http://www.topografix.com/GPX/1/1" xmlns:x="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"';
  return Buffer.from(
    `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="Test" ${spaces}><trk>${track}</trk></gpx>\n`,
  );
}

/** One activity for each argument: the options of `pointsOf`, and TCX's `sport`. */
export function tcxFile(first = {}, ...more) {
  const activities = [first, ...more].map(({ sport = 'Running', ...options }) => {
    const points = pointsOf(options);
    const track = points.map(({ timeSec, lat, lon, distanceM, hr, powerW }) => {
      const place = tag('Position', tag('LatitudeDegrees', lat) + tag('LongitudeDegrees', lon));
      const sensors = tag('HeartRateBpm', tag('Value', hr)) + tag('Extensions', tag('TPX', tag('Watts', powerW)));
      return `${tag('Trackpoint', tag('Time', iso(timeSec)) + place + tag('DistanceMeters', distanceM) + sensors)}\n`;
    });
    const totals =
      tag('TotalTimeSeconds', options.durationSec ?? 3600) + tag('DistanceMeters', points.at(-1).distanceM);
    const lap = `<Lap StartTime="${iso(points[0].timeSec)}">${totals}${tag('Track', track.join(''))}</Lap>`;
    return `<Activity Sport="${sport}">${lap}</Activity>`;
  });
  return Buffer.from(
    `<?xml version="1.0"?>\n${tag('TrainingCenterDatabase', tag('Activities', activities.join('')))}\n`,
  );
}

/** A zip of `{ path: content }`. */
export function zipFile(entries) {
  const zip = new ZipFile();
  for (const [path, content] of Object.entries(entries)) zip.addBuffer(Buffer.from(content), path);
  zip.end();
  return buffer(zip.outputStream);
}
