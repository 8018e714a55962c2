export const rankingsSql = 'select';

export type RankingsTables = object;
