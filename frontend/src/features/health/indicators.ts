import type { HealthValues } from '@club/core/contract/health';
import { roundTo } from '@club/core/text/numbers';
import type { Hue } from '@/ui';

export interface Indicator {
  key: keyof HealthValues;
  label: string;
  unit: string;
  hue: Hue;
  /** A fixed scale. Without one, the chart fits the values. */
  ticks?: number[];
}

export const WELLBEING_SCALE = [1, 2, 3, 4, 5];

export const INDICATORS: Indicator[] = [
  { key: 'weightKg', label: 'Weight', unit: 'kg', hue: 'blue' },
  { key: 'restingHr', label: 'Resting HR', unit: 'bpm', hue: 'red' },
  { key: 'sleepH', label: 'Sleep', unit: 'h', hue: 'violet' },
  { key: 'wellbeing', label: 'Wellbeing', unit: 'of 5', hue: 'green', ticks: WELLBEING_SCALE },
];

export const formatValue = (value: number | null | undefined): string =>
  typeof value === 'number' ? String(roundTo(value, 2)) : '–';
