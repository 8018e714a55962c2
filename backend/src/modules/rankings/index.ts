export { rankingsModule } from './routes';
