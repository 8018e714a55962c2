export { rankingsScreens } from './screens';
export { RankingsSection } from './RankingsSection';
