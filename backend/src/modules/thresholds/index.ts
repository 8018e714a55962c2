export { rescore } from './rescore';
export { thresholdsModule } from './routes';
export { lockAthlete, recordThresholds, thresholdHistory } from './service';
