export { nutritionScreens } from './screens';
export { NutritionTab } from './NutritionTab';
