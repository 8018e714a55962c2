export { eventsModule } from './routes';
