export const SAMPLE_COLUMNS = ['hr', 'powerW', 'cadence', 'speedMps', 'distanceM', 'altM', 'lat', 'lon'] as const;
export type SampleColumn = (typeof SAMPLE_COLUMNS)[number];

/**
 * Cleaned samples, one row for each second with the timer running. `t` counts seconds from the start, so a step of
 * more than 1 is a pause. A column is null without that sensor, and NaN where the sensor dropped out.
 */
export type Samples = { t: Uint32Array } & Record<SampleColumn, Float64Array | null>;
