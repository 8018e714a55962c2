export { competitionsModule } from './routes';
export { startsOf } from './starts';
