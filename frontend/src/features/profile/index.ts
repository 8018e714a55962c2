export { profileScreens } from './screens';
export { DeletionPending } from './DeletionPending';
