import { randomUUID } from 'node:crypto';
import { routes } from '@social-plans/core/contract';
import fc from 'fast-check';
import { z } from 'zod';

let nested = [];
for (let depth = 0; depth < 500; depth++) nested = [nested];

export const HOSTILE = [
  null,
  true,
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  '\udc00\u202e\ufffe',
  '\u0000',
  'a' + '\u0301\u0316'.repeat(50),
  'constructor',
  '9'.repeat(30),
  '999999999999999_x',
  '2099-12-31T23:59:59Z',
  -1e308,
  2 ** 31 - 1,
  2 ** 53 - 1,
  5e-324,
  "'; drop table users; --",
  '<b>x</b>',
  '%_\\',
  '__proto__',
  'x'.repeat(5000),
  '9999-99-99T00:00:00Z',
  '0000-01-01T00:00:00Z',
  [],
  {},
  [null],
  [[[{}]]],
  nested,
];

/** Values that mostly fit a JSON Schema, so that requests get past validation, with a bad one here and there. */
function nearly(schema, known) {
  return fc.oneof(
    { weight: 14, arbitrary: fitting(schema, known) },
    { weight: 1, arbitrary: fc.constantFrom(...HOSTILE) },
  );
}

function fitting(schema, known) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, known)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.constantFrom(...known.ids, randomUUID());
  if (schema.format === 'date-time') return fc.constantFrom(...known.times);
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        name in known.byField ? fc.constantFrom(...known.byField[name]) : nearly(field, known),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(nearly(schema.items, known), {
        minLength: schema.minItems,
        maxLength: Math.max(3, schema.minItems ?? 0),
      });
    case 'integer':
    case 'number':
      return fc.constantFrom(1, 2, 3, 60, schema.minimum ?? 0, schema.maximum ?? 1000);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.oneof(
        fc.constantFrom('Ice', 'ice', 'Хлеб', '🍉'),
        fc.string({ unit: 'binary', minLength: 1 }),
      );
  }
}

export const valuesFor = (schema, known) => fitting(z.toJSONSchema(schema, { io: 'input' }), known);

/** Requests for a route, made from its own schemas. `known` holds real ids, times, and values by field name. */
export function requestsFor(route, known) {
  const [method, path] = route.split(' ');
  const part = (schema) => (schema ? valuesFor(schema, known) : fc.constant(undefined));
  const segments = path.split('/').map((segment, index, all) => {
    if (!segment.startsWith(':')) return fc.constant(segment);
    const real = known.byParent[all[index - 1]] ?? known.ids;
    return fc.oneof(
      { weight: 9, arbitrary: fc.constantFrom(...real) },
      { weight: 1, arbitrary: fc.constantFrom(...known.ids, '%00', 'x') },
    );
  });
  return fc
    .record({
      segments: fc.tuple(...segments),
      query: part(routes[route].query),
      body: part(routes[route].body),
    })
    .map(({ segments, query, body }) => ({
      method,
      url: `${segments.join('/')}?${new URLSearchParams(query)}`,
      body,
    }));
}
