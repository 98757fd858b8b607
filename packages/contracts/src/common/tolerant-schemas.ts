import { z } from 'zod';

// An installed app must parse the responses of a newer server.

/** An enum that parses an unknown value as `fallback`. */
export function createTolerantEnumSchema<const Value extends string>(
  values: readonly Value[],
  fallback: NoInfer<Value>,
): z.ZodType<Value> {
  // The OpenAPI generator cannot derive the type of a `catch`.
  return z
    .literal(values)
    .catch(fallback)
    .meta({ type: 'string', enum: [...values] });
}

/** An array that omits the items that do not match `itemSchema`. */
export function createTolerantArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess(
    items =>
      Array.isArray(items) ? items.filter(item => itemSchema.safeParse(item).success) : items,
    z.array(itemSchema),
  );
}
