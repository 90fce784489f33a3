import fc from 'fast-check';

const valuesOfType = {
  null: fc.constant(null),
  boolean: fc.boolean(),
  number: fc.integer(),
  string: fc.string({ minLength: 1 }),
  array: fc.array(fc.jsonValue({ maxDepth: 1 }), { maxLength: 2 }),
  object: fc.record({ toString: fc.integer(), length: fc.integer() }),
};

const choicesOf = schema => schema.anyOf?.flatMap(choicesOf) ?? [schema];

/** A schema's keywords, with those of its alternatives, and every type that it allows. */
function flattened(schema) {
  const choices = choicesOf(schema);
  const types = choices.flatMap(choice => choice.type);
  return Object.assign({}, ...choices, {
    types: types.includes('integer') ? [...types, 'number'] : types,
  });
}

const within = (value, characters) =>
  characters.map(bad => `${typeof value === 'string' ? value : 'a'}${bad}b`);

const impossibleDays = fc.constantFrom(
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '0000-01-01',
  '+275760-09-13',
  '9999-12-31',
);

const cursorOf = parts => Buffer.from(parts.join(' ')).toString('base64url');

/** For each kind: the values that are wrong at a spot, if the kind applies there. */
const kinds = {
  'a wrong type': ({ place, types }) =>
    place === 'body'
      ? fc.oneof(
          ...Object.entries(valuesOfType).flatMap(([type, values]) =>
            types.includes(type) ? [] : [values],
          ),
        )
      : types.includes('number') && fc.constantFrom('ten', '0x10', 'NaN'),
  'two values for one': ({ place, path, types }) =>
    place === 'query' &&
    path.length === 1 &&
    !types.includes('array') &&
    fc.constant(['1', '1']),
  'a missing field': ({ place, isRequired }) =>
    place !== 'path' && isRequired && fc.constant(undefined),
  'an extra field': ({ properties, value }) =>
    properties &&
    fc
      .constantFrom('status', 'dealerId', 'role', 'constructor', '\0')
      .map(name => ({ ...value, [name]: 'approved' })),
  'a huge number': ({ types }) =>
    types.includes('number') && fc.constantFrom(2 ** 53, -(2 ** 63), 1e308),
  'a number just out of range': ({ minimum, maximum }) =>
    maximum && fc.constantFrom(minimum - 1, maximum + 1),
  'a fraction': ({ types, value }) =>
    types.includes('integer') && fc.constant((value ?? 1) + 0.5),
  NUL: ({ types, value }) =>
    types.includes('string') && within(value, fc.constant('\0')),
  'a lone surrogate': ({ types, value }) =>
    types.includes('string') && within(value, fc.constant('\uD83D')),
  'too long a text': ({ maxLength }) =>
    maxLength &&
    fc.constantFrom('x', '가', '🚗').map(c => c.repeat(maxLength + 1)),
  'too long a list': ({ maxItems, value }) =>
    maxItems && fc.constant(Array(maxItems + 1).fill(value?.[0] ?? 'a')),
  'an unknown choice': spot =>
    spot.enum && fc.constantFrom('other', '__proto__', `${spot.enum[0]}'`),
  'an impossible date': ({ format }) =>
    format?.startsWith('date') &&
    impossibleDays.map(day => (format === 'date' ? day : `${day}T00:00:00Z`)),
  'a bad id': ({ format }) =>
    format === 'uuid' &&
    fc.oneof(
      fc.constantFrom('1', 'null', "' or ''='", 'x'.repeat(500)),
      fc.uuid().map(id => id.slice(1)),
    ),
  'an unknown id': ({ format, isRequired }) =>
    format === 'uuid' && isRequired && fc.uuid(),
  'a bad cursor': ({ path }) =>
    path[0] === 'cursor' &&
    fc.oneof(
      fc.string({ minLength: 1 }),
      fc
        .tuple(
          impossibleDays.map(day => `${day}T00:00:00.000Z`),
          fc.uuid(),
        )
        .map(cursorOf),
      fc
        .tuple(fc.constant('2027-01-01T00:00:00.000Z'), fc.string())
        .map(cursorOf),
    ),
};

/** A value's spot, and each one inside it. */
function spotsIn(place, path, schema, value, isRequired) {
  const spot = { ...flattened(schema), place, path, value, isRequired };
  const inside = (key, itsSchema, required = false) =>
    spotsIn(place, [...path, key], itsSchema, value?.[key], required);
  return [
    spot,
    ...(spot.items ? inside(0, spot.items) : []),
    ...Object.entries(spot.properties ?? {}).flatMap(([name, itsSchema]) =>
      inside(name, itsSchema, spot.required?.includes(name)),
    ),
  ];
}

function replaced(whole, [key, ...rest], value) {
  if (key === undefined) {
    return value;
  }
  const part = replaced(whole?.[key], rest, value);
  return key === 0 ? [part] : { ...whole, [key]: part };
}

/** Copies of a valid call, `{ path, query, body }`, with each kind of damage at each spot that the operation documents. */
export function damagedCalls({ parameters = [], requestBody }, call) {
  const body = requestBody?.content['application/json']?.schema;
  const spots = [
    ...parameters.flatMap(({ in: place, name, schema, required }) =>
      spotsIn(place, [name], schema, call[place][name], required),
    ),
    ...(body ? spotsIn('body', [], body, call.body, true) : []),
  ];
  return spots.flatMap((spot, index) =>
    Object.entries(kinds).flatMap(([kind, valuesAt]) => {
      const values = valuesAt(spot);
      const where = [spot.place, ...spot.path];
      const seed = Number(process.env.SEED ?? 1) * 1_000 + spots.length + index;
      const drawn = values ? fc.sample(values, { seed, numRuns: 3 }) : [];
      return [...new Set(drawn)].map(value => ({
        damage: `${kind} at ${where.join('.')}`,
        value,
        call: replaced(call, where, value),
      }));
    }),
  );
}
