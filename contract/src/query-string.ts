import { z } from 'zod';

// A field built with these reads both its JSON form and its query-string form.

function readNumber(value: unknown): unknown {
  return typeof value === 'string' &&
    /^\s*-?(\d+\.?\d*|\.\d+)(e-?\d+)?\s*$/i.test(value)
    ? Number(value)
    : value;
}

export function numberParam<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess(readNumber, schema);
}

/** `a,b,c` */
export function listParam<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess(
    (value) =>
      typeof value === 'string'
        ? value.split(',').map((item) => readNumber(item.trim()))
        : value,
    schema,
  );
}

export function jsonParam<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess((value, context) => {
    if (typeof value !== 'string') return value;
    try {
      return JSON.parse(value);
    } catch {
      context.addIssue({ code: 'custom', message: 'Give valid JSON.' });
      return z.NEVER;
    }
  }, schema);
}

export const flagParam: z.ZodType<boolean> = z.union(
  [z.boolean(), z.stringbool()],
  'Give true or false.',
);

/** Writes fields in the form that the readers above expect, leaving out empty ones. */
export function toQueryParams(fields: object): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries(fields)) {
    const holdsObjects = Array.isArray(value) && typeof value[0] === 'object';
    const text = holdsObjects ? JSON.stringify(value) : String(value ?? '');
    if (text !== '') params[name] = text;
  }
  return params;
}
