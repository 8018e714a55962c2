import { roundTo } from './numbers';

const STOPWATCH = /^(?:(?:(\d{1,4}):(?=[0-5]\d:))?(\d{1,4}):(?=[0-5]\d(?!\d)))?(\d{1,4}(?:[.,]\d{1,3})?)$/;

/** Reads `2:31:10`, `31:10`, `1:02.35` or `28.4` as seconds. Hours may pass 24. Anything else is null. */
export function parseStopwatch(typed: string): number | null {
  const [, hours = '0', minutes = '0', seconds] = STOPWATCH.exec(typed.trim()) ?? [];
  if (seconds === undefined) return null;
  return roundTo(Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds.replace(',', '.')), 3);
}

/** Writes seconds as `2:31:10` or `31:10`, with up to `decimals` places where the time has a fraction. */
export function formatStopwatch(totalSec: number, decimals = 0): string {
  const [wholeSec, fraction = ''] = totalSec.toFixed(decimals).split('.');
  const seconds = Number(wholeSec);
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const two = (value: number): string => String(value).padStart(2, '0');
  const head = hours > 0 ? `${hours}:${two(minutes)}` : String(minutes);
  return `${head}:${two(seconds % 60)}${Number(fraction) > 0 ? `.${fraction}` : ''}`;
}
