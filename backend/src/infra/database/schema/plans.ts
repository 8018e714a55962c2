export const plansSql = 'select';

export type PlansTables = object;
