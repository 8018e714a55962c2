import type { Module } from '../../http/route';

export const analyticsModule: Module = { routes: [] };
export { formsToday } from './loads';
