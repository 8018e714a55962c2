import { createContext, use } from 'react';
import type { Api } from './http';

export const ApiContext = createContext<Api | null>(null);

/** The signed-in account's connection, or before sign-in an anonymous one. */
export function useApi(): Api {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi needs an ApiContext');
  return api;
}
