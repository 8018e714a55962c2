import type { Module } from '../../http/route';

export const feedModule: Module = { routes: [] };

export const maySeePhoto = async (_db: unknown, _userId: string, _key: string): Promise<boolean> => false;
export { postAnnouncement, type AnnouncementLine } from './announcements';
export { eraseAuthorship } from './erase';
