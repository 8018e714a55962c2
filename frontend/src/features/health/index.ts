export { healthScreens } from './screens';
