import { z } from 'zod';
import { defineEndpoint } from '../common';

/** Each is null unless the operator has configured it. */
const operatorLinksSchema = z.object({
  privacyPolicyUrl: z.string().nullable(),
  termsUrl: z.string().nullable(),
  /** An `https:` or a `mailto:` URL. */
  supportUrl: z.string().nullable(),
});

export const getOperatorLinksEndpoint = defineEndpoint({
  method: 'get',
  path: '/operator-links',
  summary: "Get the operator's privacy policy, terms and support contact",
  isPublic: true,
  response: operatorLinksSchema,
});
