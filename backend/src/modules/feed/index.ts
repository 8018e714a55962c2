export { postAnnouncement, type AnnouncementLine } from './announcements';
export { eraseAuthorship } from './erase';
export { maySeePhoto } from './photos';
export { feedModule } from './routes';
