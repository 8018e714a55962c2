export { accountModule } from './routes';
export { readUser } from './service';
