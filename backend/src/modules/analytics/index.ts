export { formsToday } from './loads';
export { analyticsModule } from './routes';
