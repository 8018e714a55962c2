import type { Module } from '../../http/route';

export const nutritionModule: Module = { routes: [] };
