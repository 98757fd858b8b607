import {
  createLineItemSchema,
  createReceiptFieldsSchema,
  currencyCodeSchema,
  LINE_ITEM_MAX_COUNT,
  type LineItem,
} from '@wardroom/contracts/receipts';
import { z } from 'zod';
import type { ReceiptFields } from './fields';

const TIME_OF_DAY = /[T ]\d\d:\d\d.*$/;

const objectSchema = z.record(z.string(), z.unknown());

/** A server that ignores the JSON schema may send an amount as a number. */
const textSchema = z.union([z.string().trim().min(1), z.number().transform(String)]);

function parseField<Value>(schema: z.ZodType<Value>, value: unknown): Value | null {
  return schema.safeParse(textSchema.safeParse(value).data).data ?? null;
}

function parseLineItems(value: unknown, currency: string): LineItem[] {
  const schemas = createLineItemSchema(currency).shape;
  const items = z.array(objectSchema.catch({})).catch([]).parse(value);
  return items.slice(0, LINE_ITEM_MAX_COUNT).flatMap(item => {
    const description = parseField(schemas.description, item.description);
    const quantity = parseField(schemas.quantity, item.quantity) ?? '1';
    const amount = parseField(schemas.amount, item.amount);
    return description && amount ? { description, quantity, amount } : [];
  });
}

/**
 * An invalid field becomes null. A code fence or a sentence around the JSON is ignored. Throws when
 * `output` holds no JSON object.
 */
export function parseModelOutput(output: string, today: string): ReceiptFields {
  const json = output.slice(output.search(/\{\s*["}]/), output.lastIndexOf('}') + 1);
  const values = objectSchema.parse(JSON.parse(json));
  const currency = parseField(currencyCodeSchema, values.currency);
  const schemas = createReceiptFieldsSchema(currency ?? '').shape;
  const date = parseField(
    schemas.date,
    parseField(z.string(), values.date)?.replace(TIME_OF_DAY, ''),
  );
  const category = parseField(z.string().toLowerCase(), values.category);
  return {
    merchant: parseField(schemas.merchant, values.merchant),
    date: date && date <= today ? date : null,
    total: parseField(schemas.total, values.total),
    tax: parseField(schemas.tax, values.tax),
    currency,
    category: parseField(schemas.category, category) ?? 'other',
    items: parseLineItems(values.items, currency ?? ''),
    note: null,
  };
}
