import type { Random } from '../../src/samples/random.ts';

/** As much of JSON Schema as the contract produces. */
export type Schema = {
  type?: string | string[];
  enum?: unknown[];
  const?: unknown;
  anyOf?: Schema[];
  format?: string;
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
};

/** Real values by field name, which no schema could suggest. */
export type Hints = Record<string, unknown[] | undefined>;

type Recipe = { schema: Schema; name: string; hints: Hints; random: Random };

const WORDS = [
  'sunny room ',
  'Leeds ',
  "o'clock ",
  '界',
  '🏠',
  '%_\\',
  ' or -"',
];

const BAD_VALUES: unknown[] = [
  ...[null, true, false, [], {}, [[]], [null], [{}], { toString: 1 }],
  ...[0, -1, 0.5, 1e-320, 32_768, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e', '\r\n', '%', '%00', '\\'],
  ...['NaN', 'Infinity', '-0', '1e999', '0x10', '1,2', ',,,', '١٢٣', '[', '{}'],
  ...[
    '__proto__',
    'constructor',
    "' or 1=1 --",
    '!&|:*(',
    '../..',
    '$1',
    '<b>',
  ],
  ...['2027-02-30', '0000-01-01', '9999-12-31', '2027-01-01T25:00:00Z'],
  '00000000-0000-0000-0000-000000000000',
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
  'x'.repeat(5000),
  'İ'.repeat(100),
  Array(500).fill(1),
  JSON.parse('{"__proto__":{"id":1}}'),
  JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`),
];

function pickSize({
  min,
  max,
  random,
}: {
  min: number;
  max: number;
  random: Random;
}): number {
  return random.weighted([
    [min, 1],
    [max, 1],
    [random.integer(min, Math.min(max, min + 8)), 4],
  ]);
}

function buildString({ schema, random }: Recipe): string {
  if (schema.format === 'uuid') return random.uuid();
  if (schema.format === 'date')
    return random.pick(['2000-01-01', '2028-02-29', '2099-12-31']);
  const { minLength: min = 1, maxLength: max = 40 } = schema;
  const length = pickSize({ min, max, random });
  let text = '';
  while (text.length < length) text += random.pick(WORDS);
  return text.slice(0, length).toWellFormed().replace(/^ | $/g, '.');
}

function buildObject(recipe: Recipe): Record<string, unknown> {
  const { properties = {}, required = [] } = recipe.schema;
  const fields = Object.entries(properties);
  const share = Math.min(0.5, 3 / fields.length);
  return Object.fromEntries(
    fields
      .filter(
        ([name]) => required.includes(name) || recipe.random.chance(share),
      )
      .map(([name, schema]) => [name, buildValue({ ...recipe, schema, name })]),
  );
}

/** A value that the schema allows, often at one of its bounds. */
export function buildValue(recipe: Recipe): unknown {
  const { schema, name, hints, random } = recipe;
  const known = hints[name];
  if (known && random.chance(0.9)) return random.pick(known);
  if (schema.const !== undefined) return schema.const;
  if (schema.enum) return random.pick(schema.enum);
  if (schema.anyOf)
    return buildValue({ ...recipe, schema: random.pick(schema.anyOf) });

  const [type, alternative] = [schema.type].flat();
  const { minimum: min = 0, maximum: max = 1000 } = schema;
  switch (alternative && random.chance(0.1) ? alternative : type) {
    case 'null':
      return null;
    case 'boolean':
      return random.chance(0.5);
    case 'integer':
      return pickSize({ min, max, random });
    case 'number':
      return random.pick([min, max, random.between(min, max)]);
    case 'array': {
      const { minItems = 0, maxItems = 3, items = {} } = schema;
      return Array.from(
        { length: pickSize({ min: minItems, max: maxItems, random }) },
        () => buildValue({ ...recipe, schema: items, name: '' }),
      );
    }
    case 'object':
      return buildObject(recipe);
    default:
      return buildString(recipe);
  }
}

function damageText({
  text,
  random,
}: {
  text: string;
  random: Random;
}): string {
  const at = random.integer(0, text.length);
  return random.pick([
    text.toUpperCase(),
    text.slice(0, at),
    `${text}${text.at(-1)}`,
    text.slice(0, at) +
      random.pick(['\0', '\ud800', ' ', '%']) +
      text.slice(at),
  ]);
}

/** A copy with one part, at any depth, dropped, nudged or swapped for something hostile. */
export function damage({
  value,
  random,
}: {
  value: unknown;
  random: Random;
}): unknown {
  if (typeof value === 'object' && value && random.chance(0.9)) {
    const entries = Object.entries(value);
    const at = random.integer(0, Math.max(0, entries.length - 1));
    const [key, part] = entries[at] ?? ['unexpected', 1];
    if (entries.length > 0 && random.chance(0.1)) entries.splice(at, 1);
    else entries[at] = [key, damage({ value: part, random })];
    return Array.isArray(value)
      ? entries.map(([, item]) => item)
      : Object.fromEntries(entries);
  }
  if (typeof value === 'string' && random.chance(0.4))
    return damageText({ text: value, random });
  if (typeof value === 'number' && random.chance(0.4))
    return random.pick([value - 1, value + 1, value + 0.5, -value, `${value}`]);
  return random.pick(BAD_VALUES);
}
