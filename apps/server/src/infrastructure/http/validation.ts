import type { z } from 'zod';
import { AppError } from '../app-error';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Throws `invalid_request` naming each invalid field of `value`, prefixed with `inputName`. */
export function validateInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  inputName: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => `${[inputName, ...issue.path.map(String)].join('.')}: ${issue.message}`);
  throw new AppError('invalid_request', descriptions.join('; '));
}

export function parseJson(text: string, inputName: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new AppError('invalid_request', `${inputName} is not valid JSON`);
  }
}
