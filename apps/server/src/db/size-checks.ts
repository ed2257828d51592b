import { between, lte, sql, type Column } from 'drizzle-orm';
import { check, type CheckBuilder } from 'drizzle-orm/pg-core';

export function checkLength(
  name: string,
  column: Column,
  { min = 0, max }: { min?: number; max: number }
): CheckBuilder {
  return check(
    name,
    between(sql`char_length(${column})`, min, max).inlineParams()
  );
}

export function checkItemCount(
  name: string,
  column: Column,
  max: number
): CheckBuilder {
  return check(
    name,
    lte(sql`jsonb_array_length(${column})`, max).inlineParams()
  );
}
