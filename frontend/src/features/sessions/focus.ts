import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useCursor, type Cursor } from '@/ui/charts';

/** Elapsed seconds. */
export interface Span {
  from: number;
  to: number;
}

/** What the charts, the route and the laps all point at. It lives outside React's tree, like the cursor. */
export interface Focus {
  cursor: Cursor;
  selection: StoreApi<Span | null>;
}

export function useFocus(initial: Span | null): Focus {
  const [selection] = useState(() => createStore<Span | null>(() => initial));
  return { cursor: useCursor(), selection };
}

export const useSelection = ({ selection }: Focus): Span | null => useStore(selection);
export const select = ({ selection }: Focus, span: Span | null): void => selection.setState(span, true);
