export { NextRaceCard } from './NextRaceCard';
export { competitionsScreens } from './screens';
export { StartsTab } from './StartsTab';
