export { sessionCards } from './cards';
export { sessionsModule } from './routes';
export { storeLegs } from './store';
