import { nutritionApi } from '@club/core/contract/nutrition';
import { totalOf } from '@club/core/nutrition/food';
import { ownerOf, signedIn } from '../../http/access';
import { slicePage } from '../../http/paging';
import { route, type Module } from '../../http/route';
import { dayIn } from '../../infra/clock';
import { addFood, deleteFood, foodOn, recentFoods, updateFood } from './diary';
import { setOwnTargets, targetsOn } from './targets';

export const nutritionModule: Module = {
  routes: [
    route(nutritionApi.day, signedIn, async ({ caller, query }, services) => {
      const date = query.date ?? dayIn(caller.timeZone, services.clock.now());
      const [entries, targets] = await Promise.all([
        foodOn(services.db, caller.id, date),
        targetsOn(services, caller.id, date),
      ]);
      return { ...slicePage(entries, query), ...targets, totals: totalOf(entries) };
    }),
    route(nutritionApi.add, signedIn, ({ caller, body }, services) => addFood(services, caller.id, body)),
    route(nutritionApi.update, ownerOf('foodEntries'), ({ params, body }, { db }) => updateFood(db, params.id, body)),
    route(nutritionApi.remove, ownerOf('foodEntries'), ({ params }, services) => deleteFood(services, params.id)),
    route(nutritionApi.recent, signedIn, async ({ caller, query }, { db }) =>
      slicePage(await recentFoods(db, caller.id), query),
    ),
    route(nutritionApi.setTargets, signedIn, async ({ caller, params, body }, services) => {
      await setOwnTargets(services.db, caller.id, params.date, body);
      return targetsOn(services, caller.id, params.date);
    }),
  ],
};
