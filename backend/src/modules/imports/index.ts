export { importsModule } from './routes';
