export { analyticsScreens } from './screens';
export { AnalyticsTab } from './AnalyticsTab';
export { FormBadge, RiskBadge } from './badges';
