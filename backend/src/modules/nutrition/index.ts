export { nutritionModule } from './routes';
