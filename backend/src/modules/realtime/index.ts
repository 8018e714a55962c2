import type { Module } from '../../http/route';

export const realtimeModule: Module = { routes: [] };
