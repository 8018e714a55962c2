import type { Module } from '../../http/route';

export const healthModule: Module = { routes: [] };
