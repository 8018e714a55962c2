export { notify, withdrawNotices } from './notify';
export { inboxModule } from './routes';
