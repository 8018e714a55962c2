import type { Module } from '../../http/route';

export const competitionsModule: Module = { routes: [] };
