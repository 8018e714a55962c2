import type { Module } from '../../http/route';

export const inboxModule: Module = { routes: [] };
export { notify } from './notify';
