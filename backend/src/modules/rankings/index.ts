import type { Module } from '../../http/route';

export const rankingsModule: Module = { routes: [] };
