import { between, inArray, type Column } from 'drizzle-orm';
import { check, type CheckBuilder } from 'drizzle-orm/pg-core';

export function checkOneOf(
  name: string,
  column: Column,
  values: readonly string[]
): CheckBuilder {
  return check(name, inArray(column, values).inlineParams());
}

export function checkRange(
  name: string,
  column: Column,
  { min = 0, max }: { min?: number; max: number }
): CheckBuilder {
  return check(name, between(column, min, max).inlineParams());
}
