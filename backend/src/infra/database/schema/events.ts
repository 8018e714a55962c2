export const eventsSql = 'select';

export type EventsTables = object;
