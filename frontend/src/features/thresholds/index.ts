export { thresholdsScreens } from './screens';
