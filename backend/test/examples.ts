import { randomUUID } from 'node:crypto';
import { z } from 'zod';

export const shapeOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

function example(shape, name, world) {
  const named = {
    athleteId: world.people.owner.id,
    userId: world.people.owner.id,
    clubId: world.ids.clubs,
    sessionId: world.ids.sessions,
    distance: 'Sprint',
    email: `${randomUUID()}@example.org`,
    fromMonday: '2027-01-04',
    toMonday: '2027-01-11',
    durationMin: 30,
  };
  if (name in named) return named[name];
  const { type, format, properties, required = [], minimum = 1, items, enum: options } = shape.anyOf?.[0] ?? shape;
  if (type === 'object')
    return Object.fromEntries(
      Object.entries(properties ?? {})
        .filter(([key]) => required.includes(key) || key in named)
        .map(([key, part]) => [key, example(part, key, world)]),
    );
  const texts = { date: world.today, 'date-time': `${world.today}T09:00:00Z`, uuid: randomUUID() };
  return (
    options?.[0] ??
    { array: items && [example(items, '', world)], boolean: false, integer: minimum, number: minimum }[type] ??
    texts[format] ??
    'text'
  );
}

/** A value that the schema takes, naming the world's own records where it can. */
export const exampleOf = (schema, world) => example(shapeOf(schema), '', world);
