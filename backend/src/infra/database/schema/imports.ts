export const importsSql = 'select';

export type ImportsTables = object;
