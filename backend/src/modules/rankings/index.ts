export { announcePodium } from './podium';
export { rankingsModule } from './routes';
