import type { Module } from '../../http/route';

export const analyticsModule: Module = { routes: [] };
