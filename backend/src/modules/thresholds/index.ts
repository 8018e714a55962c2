import type { Module } from '../../http/route';

export const thresholdsModule: Module = { routes: [] };
export { lockAthlete, recordThresholds, thresholdHistory } from './service';
