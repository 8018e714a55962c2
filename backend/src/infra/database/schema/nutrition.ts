import type { Day } from '@club/core/calendar/days';
import type { PushToken } from '@club/core/contract/account';
import type { HealthEntry } from '@club/core/contract/health';
import type { FoodEntry } from '@club/core/contract/nutrition';
import type { Intake } from '@club/core/nutrition/food';
import type { Targets } from '@club/core/nutrition/targets';
import type { Instant } from '../columns';

export const nutritionSql = `
  create table food_entries (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    date date not null,
    meal text not null,
    name text not null,
    grams float8 not null,
    kcal_per100 float8 not null,
    carbs_per100 float8 not null,
    source text not null,
    photo_key uuid references media on delete set null,
    transcript text,
    created_at timestamptz(3) not null
  );
  create index on food_entries (user_id, date);
  create index on food_entries (user_id, created_at desc);
  create index on food_entries (photo_key) where photo_key is not null;

  create table nutrition_targets (
    user_id uuid not null references users on delete cascade,
    effective_from date not null,
    kcal float8,
    carbs_g float8,
    primary key (user_id, effective_from)
  );

  create table health_entries (
    user_id uuid not null references users on delete cascade,
    date date not null,
    weight_kg float8,
    resting_hr int,
    sleep_h float8,
    wellbeing int,
    primary key (user_id, date)
  );

  create table push_tokens (
    token_id uuid primary key references tokens on delete cascade,
    user_id uuid not null references users on delete cascade,
    token text not null,
    platform text not null
  );
`;

export interface NutritionTables {
  foodEntries: Omit<FoodEntry, keyof Intake> & { createdAt: Instant };
  nutritionTargets: Targets & { userId: string; effectiveFrom: Day };
  healthEntries: HealthEntry;
  /** One for each sign-in, so that signing out removes it. */
  pushTokens: PushToken & { tokenId: string; userId: string };
}
