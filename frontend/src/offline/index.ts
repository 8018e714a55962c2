export { forgetCache } from './cache';
export { useDelivered, useQueue, type Queue } from './hooks';
export { OfflineProvider, useOffline } from './OfflineProvider';
export type { Draft, Pending, QueuedPhoto, StoredWrite } from './types';
