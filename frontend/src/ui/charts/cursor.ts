import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The index that the user points at. It lives outside React's tree, so scrubbing redraws only those who read it. */
export type Cursor = StoreApi<{ index: number | null }>;

/** Give the same cursor to several charts to run it across them. */
export const useCursor = (): Cursor =>
  useState(() => createStore<{ index: number | null }>(() => ({ index: null })))[0];

export const useCursorIndex = (cursor: Cursor): number | null => useStore(cursor, (state) => state.index);
