export { feedScreens } from './screens';
export { FeedSection } from './FeedSection';
