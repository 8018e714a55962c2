import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { SAMPLE_COLUMNS, type SampleColumn, type Samples } from '@club/core/training/samples';

/**
 * Stored samples are brotli over varints: the format's version, the row count, a bit for each column present, and then
 * `t` and each column as steps from the value before. A step is zigzagged and raised by one, since 0 means absent.
 */
const VERSION = 1;

/** Stored units in one unit of the column. Positions are kept to about 10 cm. */
const SCALES: Record<SampleColumn, number> = {
  hr: 1,
  powerW: 1,
  cadence: 1,
  speedMps: 100,
  distanceM: 10,
  altM: 10,
  lat: 1e6,
  lon: 1e6,
};

const MAX_VARINT_BYTES = 8;

export function packSamples(samples: Samples): Uint8Array {
  const present = SAMPLE_COLUMNS.filter((name) => samples[name]);
  const bytes = Buffer.allocUnsafe((3 + samples.t.length * (present.length + 1)) * MAX_VARINT_BYTES);
  let end = 0;
  function write(number: number): void {
    for (; number >= 128; number = Math.floor(number / 128)) bytes[end++] = (number % 128) + 128;
    bytes[end++] = number;
  }
  function writeColumn(values: ArrayLike<number>, scale: number): void {
    let last = 0;
    for (let row = 0; row < values.length; row++) {
      const step = Math.round(values[row]! * scale) - last;
      if (Number.isNaN(step)) write(0);
      else {
        write(step < 0 ? -2 * step : 2 * step + 1);
        last += step;
      }
    }
  }
  write(VERSION);
  write(samples.t.length);
  write(present.reduce((bits, name) => bits | (1 << SAMPLE_COLUMNS.indexOf(name)), 0));
  writeColumn(samples.t, 1);
  for (const name of present) writeColumn(samples[name]!, SCALES[name]);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_SIZE_HINT]: end };
  return brotliCompressSync(bytes.subarray(0, end), { params });
}

export function unpackSamples(packed: Uint8Array): Samples {
  const bytes = brotliDecompressSync(packed);
  let position = 0;
  function read(): number {
    let number = 0;
    for (let weight = 1; ; weight *= 128) {
      const byte = bytes[position++] ?? 0;
      number += (byte & 127) * weight;
      if (byte < 128) return number;
    }
  }
  if (read() !== VERSION) throw new Error('These samples were stored by a newer release');
  const rows = read();
  const present = read();
  function readColumn(scale: number): Float64Array {
    const values = new Float64Array(rows);
    for (let row = 0, last = 0; row < rows; row++) {
      const code = read();
      last += code % 2 ? (code - 1) / 2 : -code / 2;
      values[row] = code === 0 ? NaN : last / scale;
    }
    return values;
  }
  const t = Uint32Array.from(readColumn(1));
  const columns = SAMPLE_COLUMNS.map((name, bit) => [name, present & (1 << bit) ? readColumn(SCALES[name]) : null]);
  return { t, ...Object.fromEntries(columns) } as Samples;
}
