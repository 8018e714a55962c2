import type { Entrant } from '@club/core/contract/competitions';
import { MAX_SPLITS, resultEntry, splitName, type ClubResult, type ResultChanges } from '@club/core/contract/results';
import type { Outcome } from '@club/core/races/results';
import { z } from 'zod';
import { namesSchema, newNamed, type Named } from './NamesField';

export interface GridRow extends Pick<
  ClubResult,
  'userId' | 'name' | 'distance' | 'finishSec' | 'place' | 'fieldSize' | 'categoryPlace'
> {
  status: Outcome;
  /** By the key of the split's name. */
  splits: Record<string, number | null | undefined>;
}

export interface Grid {
  splitNames: Named[];
  rows: GridRow[];
}

type Entry = ResultChanges['save'][number];

export const blankRow = ({ userId, name, distance }: Pick<GridRow, 'userId' | 'name' | 'distance'>): GridRow => ({
  ...{ userId, name, distance, status: 'finished', splits: {} },
  ...{ finishSec: null, place: null, fieldSize: null, categoryPlace: null },
});

/** A row for each result, and one for each entrant who has none. */
export function gridOf(results: ClubResult[], entrants: Entrant[]): Grid {
  const fullestFirst = [...results].sort((a, b) => b.splits.length - a.splits.length);
  const splitNames = [...new Set(fullestFirst.flatMap((result) => result.splits.map((split) => split.name)))].map(
    (name) => newNamed(name),
  );
  const entered = results.map((result) => ({
    ...result,
    splits: Object.fromEntries(
      splitNames.map(({ key, name }) => [key, result.splits.find((split) => split.name === name)?.sec ?? null]),
    ),
  }));
  const waiting = entrants.filter(({ userId }) => !results.some((result) => result.userId === userId)).map(blankRow);
  return { splitNames, rows: [...entered, ...waiting].sort((a, b) => a.name.localeCompare(b.name)) };
}

/** The field size is typed once for a distance: rows without their own take the first. */
export const sharedFieldSize = (rows: GridRow[], distance: string): number | null =>
  rows.find((row) => row.distance === distance && row.fieldSize)?.fieldSize ?? null;

const filledSplits = ({ splitNames }: Grid, row: GridRow): (Named & { sec: number })[] =>
  splitNames.flatMap((split) => {
    const sec = row.status === 'dns' ? null : (row.splits[split.key] ?? null);
    return sec === null ? [] : [{ ...split, sec }];
  });

/** Null for a row with nothing in it yet. */
function entryOf(grid: Grid, row: GridRow): Entry | null {
  const { userId, distance, status, finishSec, place, categoryPlace } = row;
  const splits = filledSplits(grid, row).map(({ name, sec }) => ({ name: name.trim(), sec }));
  if (status !== 'finished') return { userId, distance, status, splits };
  if ([finishSec, place, categoryPlace].every((value) => value === null) && splits.length === 0) return null;
  const fieldSize = row.fieldSize ?? (place === null ? null : sharedFieldSize(grid.rows, distance));
  return { userId, distance, status, finishSec, place, fieldSize, categoryPlace, splits };
}

const splitNamesRule = z
  .array(splitName)
  .max(MAX_SPLITS, `At most ${MAX_SPLITS} splits`)
  .refine((names) => new Set(names).size === names.length, 'Two splits have the same name');

/** Holds each filled row to the contract's rules, with each error on its own cell. */
export const gridSchema = z
  .object({ splitNames: namesSchema(splitNamesRule), rows: z.custom<GridRow[]>() })
  .superRefine((grid, context) =>
    grid.rows.forEach((row, index) => {
      const entry = entryOf(grid, row);
      for (const { path, message } of (entry && resultEntry.safeParse(entry).error?.issues) ?? []) {
        const [field, at, part] = path;
        const cell = field === 'splits' ? [field, filledSplits(grid, row)[Number(at)]?.key ?? ''] : path;
        if (part === 'name') context.addIssue({ code: 'custom', path: ['splitNames'], message: 'Name each split' });
        else context.addIssue({ code: 'custom', path: ['rows', index, ...cell], message });
      }
    }),
  );

const entriesOf = (grid: Grid): Entry[] => grid.rows.flatMap((row) => entryOf(grid, row) ?? []);

/** Only what differs from the grid as it was opened, so that two admins can work on one race. */
export function changesBetween(opened: Grid, edited: Grid): ResultChanges {
  const [before, after] = [entriesOf(opened), entriesOf(edited)];
  const unchanged = new Set(before.map((entry) => JSON.stringify(entry)));
  return {
    save: after.filter((entry) => !unchanged.has(JSON.stringify(entry))),
    remove: before
      .filter((old) => !after.some(({ userId, distance }) => userId === old.userId && distance === old.distance))
      .map(({ userId, distance }) => ({ userId, distance })),
  };
}
