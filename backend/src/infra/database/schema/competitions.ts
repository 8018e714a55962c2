export const competitionsSql = 'select';

export type CompetitionsTables = object;
