export { competitionsScreens } from './screens';
export { StartsTab } from './StartsTab';
