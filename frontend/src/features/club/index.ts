export { ClubTab } from './ClubTab';
