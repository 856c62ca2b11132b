import { date, pgEnum, timestamp, uuid } from 'drizzle-orm/pg-core';

export function idColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** To the millisecond, as a JavaScript date is, so that a cursor compares exactly. */
export function instant() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function createdAtColumn() {
  return instant().notNull().defaultNow();
}

export function calendarDate() {
  return date({ mode: 'string' });
}

export function enumOf<Value extends string>(
  name: string,
  schema: { options: Value[] },
) {
  return pgEnum(name, schema.options as [Value, ...Value[]]);
}
