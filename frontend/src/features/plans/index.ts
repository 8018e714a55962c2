export { plansScreens } from './screens';
