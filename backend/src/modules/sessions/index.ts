import type { Module } from '../../http/route';

export const sessionsModule: Module = { routes: [] };
