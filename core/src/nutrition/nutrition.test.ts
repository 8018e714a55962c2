import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { intakeOf, totalOf } from './food';
import { parseSpokenFood } from './spoken-food';
import { estimateTargets } from './targets';

test('an entry is its grams times the values per 100 g, and totals add up', () => {
  const rice = intakeOf({ grams: 200, kcalPer100: 130, carbsPer100: 28 });
  expect(rice).toEqual({ kcal: 260, carbsG: 56 });
  expect(totalOf([rice, { kcal: 0.1, carbsG: 0.2 }, { kcal: 0.2, carbsG: 0.1 }])).toEqual({
    kcal: 260.3,
    carbsG: 56.3,
  });
});

describe('default targets', () => {
  const athlete = { weightKg: 70, sex: 'm', age: 35, trainingMin: 0 };

  test.each([
    [0, 4],
    [44.9, 4],
    [45, 6],
    [89, 6],
    [90, 8],
    [239, 8],
    [240, 10],
  ])('%d minutes need %d g/kg', (trainingMin, perKg) => {
    expect(estimateTargets({ ...athlete, trainingMin }).carbsG).toBe(70 * perKg);
  });

  test.each([
    ['m', 25, 2619],
    ['m', 30, 2514],
    ['m', 60, 2111],
    ['f', 29, 2286],
    ['f', 59, 2122],
    ['f', 70, 1941],
    ['x', 35, 2318],
  ])('a rest day of sex %s at %d is %d kcal', (sex, age, kcal) =>
    expect(estimateTargets({ ...athlete, sex, age }).kcal).toBe(kcal),
  );

  test('training adds energy', () => expect(estimateTargets({ ...athlete, trainingMin: 60 }).kcal).toBe(2514 + 490));

  test('whoever may be under 18 has no energy target', () => {
    for (const age of [12, 17, 18, null])
      expect(estimateTargets({ ...athlete, age })).toEqual({ kcal: null, carbsG: 280 });
  });
});

describe('spoken food', () => {
  test.each([
    ['200 grams of rice', 'Rice', 200],
    ['200g rice', 'Rice', 200],
    ['Rice, 200 grams.', 'Rice', 200],
    ['I ate about 93,5 g of Greek yoghurt', 'Greek yoghurt', 93.5],
    ['1,000 grams of soup', 'Soup', 1000],
    ['0,250 kg pasta', 'Pasta', 250],
    ['two hundred and fifty-five grams of fish and chips', 'Fish and chips', 255],
    ['a hundred grams of oats', 'Oats', 100],
    ['one point five kilos of melon', 'Melon', 1500],
    ['one and a half kilos of melon', 'Melon', 1500],
    ['half a kilo of potatoes', 'Potatoes', 500],
    ['a quarter of a kilo of cheese', 'Cheese', 250],
    ['4 ounces of steak', 'Steak', 113.4],
    ['vitamin bar 7 40 grams', 'Vitamin bar 7', 40],
    ['two bananas', 'Two bananas', null],
    ['300 ml milk', '300 ml milk', null],
    ['pound cake', 'Pound cake', null],
    ['', '', null],
  ])('“%s”', (said, name, grams) => expect(parseSpokenFood(said)).toEqual({ name, grams }));

  test('gives back any weight and food, however it is put', () => {
    const food = fc.constantFrom('Rice', 'Rye bread', 'Crème brûlée', 'Mac and cheese', '70% chocolate');
    const unit = fc.constantFrom('g', ' g', ' grams', ' Grams', ' grammes');
    const property = fc.property(
      fc.integer({ min: 10, max: 50_000 }),
      fc.constantFrom('.', ','),
      unit,
      food,
      fc.boolean(),
      (tenths, mark, unitName, name, weightFirst) => {
        const weight = String(tenths / 10).replace('.', mark) + unitName;
        expect(parseSpokenFood(weightFirst ? `${weight} of ${name}` : `${name} ${weight}`)).toEqual({
          name,
          grams: tenths / 10,
        });
      },
    );
    fc.assert(property, { seed: 9, numRuns: 1000 });
  });

  test('makes a name and a finite weight or none out of any noise', () => {
    const word = fc.oneof(
      fc.constantFrom(
        'g',
        'kilos',
        'of',
        'a',
        'and',
        'half',
        'point',
        'hundred',
        'thousand',
        'ninety',
        'six',
        '-3',
        'constructor',
        '9'.repeat(400),
      ),
      fc.double().map(String),
      fc.string({ unit: 'binary' }),
    );
    const property = fc.property(fc.array(word, { maxLength: 14 }), (words) => {
      const { name, grams } = parseSpokenFood(words.join(' '));
      expect(name).toBe(name.trim());
      expect(grams === null || (Number.isFinite(grams) && grams >= 0)).toBe(true);
    });
    fc.assert(property, { seed: 9, numRuns: 3000 });
  });
});
