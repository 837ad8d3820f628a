import { z } from 'zod';

// An installed app outlives server upgrades, so a reply may hold values that it does not know.

/** An enum in a reply. Any other string reads as `fallback`. */
export function createTolerantEnum<const Values extends readonly string[]>(
  values: Values,
  fallback: Values[number],
): z.ZodType<Values[number]> {
  return z.preprocess(
    value =>
      typeof value === 'string' && !values.includes(value) ? fallback : value,
    z.enum(values),
  );
}

/** A list in a reply. It omits each item with a property whose value is not among `knownValues`. */
export function createTolerantList<Item>(
  itemSchema: z.ZodType<Item>,
  knownValues: { [Key in keyof Item & string]?: readonly Item[Key][] },
): z.ZodType<Item[]> {
  const entries = Object.entries<readonly unknown[] | undefined>(knownValues);
  const isKnownItem = (item: Record<string, unknown> | null): boolean =>
    entries.every(([key, values]) => values?.includes(item?.[key]));
  return z.preprocess(
    items => (Array.isArray(items) ? items.filter(isKnownItem) : items),
    z.array(itemSchema),
  );
}

/** A list of enum values in a reply. It omits any other value. */
export function createTolerantEnumList<const Values extends readonly string[]>(
  values: Values,
): z.ZodType<Values[number][]> {
  return z.preprocess(
    items =>
      Array.isArray(items)
        ? items.filter(item => values.includes(item))
        : items,
    z.array(z.enum(values)),
  );
}
