import type { Module } from '../../http/route';

export const eventsModule: Module = { routes: [] };
