import type { Module } from '../../http/route';

export const importsModule: Module = { routes: [] };
