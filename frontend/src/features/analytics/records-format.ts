import { formatStopwatch } from '@club/core/text/stopwatch';
import { formatNumber } from '@/ui';

/** `400 m`, `1,500 m`, `5 km`, `21.1 km` */
export const formatRecordDistance = (metres: number): string =>
  metres < 5000 && metres % 1000
    ? `${formatNumber(metres)} m`
    : `${formatNumber(metres / 1000, metres % 1000 ? 1 : 0)} km`;

/** Tenths matter only in short efforts. */
export const formatRecordTime = (seconds: number): string => formatStopwatch(seconds, seconds < 300 ? 1 : 0);
