import {
  LINE_ITEM_MAX_COUNT,
  lineItemInputSchema,
  receiptFieldsSchema,
  type LineItem,
} from '@wardroom/contracts/receipts';
import { z } from 'zod';
import type { ReceiptFields } from './fields';

const CODE_FENCE = /^```(json)?|```$/g;

/** A server that ignores the JSON schema may send an amount as a number. */
const textSchema = z.union([z.string().trim().min(1), z.number().transform(String)]);

function mapInvalidToNull(schema: z.ZodType<string, string>): z.ZodType<string | null> {
  return textSchema.pipe(schema).nullable().catch(null);
}

const itemSchemas = lineItemInputSchema.shape;
const itemSchema = z.object({
  description: textSchema.pipe(itemSchemas.description),
  quantity: textSchema.pipe(itemSchemas.quantity).catch('1'),
  amount: textSchema.pipe(itemSchemas.amount),
});

function selectValidItems(items: unknown[]): LineItem[] {
  return items.slice(0, LINE_ITEM_MAX_COUNT).flatMap(item => itemSchema.safeParse(item).data ?? []);
}

const fieldSchemas = receiptFieldsSchema.shape;
const outputSchema = z.object({
  merchant: mapInvalidToNull(fieldSchemas.merchant),
  date: mapInvalidToNull(fieldSchemas.date),
  total: mapInvalidToNull(fieldSchemas.total),
  tax: mapInvalidToNull(fieldSchemas.tax),
  currency: mapInvalidToNull(fieldSchemas.currency),
  category: z.string().toLowerCase().pipe(fieldSchemas.category).catch('other'),
  items: z.array(z.unknown()).transform(selectValidItems).catch([]),
});

/** An invalid field becomes null. Throws when `output` is not a JSON object. */
export function parseModelOutput(output: string, today: string): ReceiptFields {
  const fields = outputSchema.parse(JSON.parse(output.trim().replace(CODE_FENCE, '')));
  return { ...fields, date: fields.date && fields.date <= today ? fields.date : null };
}
