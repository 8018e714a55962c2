export { keepWorkout } from './keep-workout';
export { uploadsModule } from './routes';
