export { SyncLine } from './SyncLine';
export { ReadAhead } from './ReadAhead';
