export { analyticsScreens } from './screens';
export { AnalyticsTab } from './AnalyticsTab';
