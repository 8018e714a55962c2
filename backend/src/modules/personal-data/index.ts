import type { Module } from '../../http/route';

export const personalDataModule: Module = { routes: [] };
