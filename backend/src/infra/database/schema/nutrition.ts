export const nutritionSql = 'select';

export type NutritionTables = object;
