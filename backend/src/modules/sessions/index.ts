export { sessionsModule } from './routes';
