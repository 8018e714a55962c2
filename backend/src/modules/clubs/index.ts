export { listGroups, requireGroups, setGroups } from './groups';
export { keepingAnAdmin } from './members';
export { clubsModule } from './routes';
