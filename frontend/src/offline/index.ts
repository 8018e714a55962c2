export { useDelivered, useQueue, type Queue } from './hooks';
export type { Draft, Pending, QueuedPhoto } from './types';
