export { TrainingTab } from './TrainingTab';
export { useMonthEntries } from './entries';
