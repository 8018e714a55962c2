export { notify, requoteNotices, withdrawNotices } from './notify';
export { inboxModule } from './routes';
