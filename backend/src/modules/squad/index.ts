import type { Module } from '../../http/route';

export const squadModule: Module = { routes: [] };
