export { squadScreens } from './screens';
