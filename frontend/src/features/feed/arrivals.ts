import { useState } from 'react';

interface Entry {
  id: string;
}

/** The fresh list without the newcomers that would push something of the shown one down. Older pages are let in. */
export function withoutArrivals<T extends Entry>(shown: T[], fresh: T[]): T[] {
  const known = new Set(shown.map(({ id }) => id));
  const lastKnown = fresh.map(({ id }) => known.has(id)).lastIndexOf(true);
  return fresh.filter(({ id }, index) => known.has(id) || index > lastKnown);
}

/** While `reading`, new entries are only counted, so that the list stays where it is. */
export function useHeldArrivals<T extends Entry>(fresh: T[], reading: boolean): { items: T[]; held: number } {
  const [last, setLast] = useState({ fresh, reading, items: fresh });
  const unchanged = last.fresh === fresh && last.reading === reading;
  const items = unchanged ? last.items : reading ? withoutArrivals(last.items, fresh) : fresh;
  if (!unchanged) setLast({ fresh, reading, items });
  return { items, held: fresh.length - items.length };
}
