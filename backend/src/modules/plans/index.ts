import type { Module } from '../../http/route';

export const plansModule: Module = { routes: [] };
