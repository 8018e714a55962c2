export { sessionsScreens } from './screens';
