import { z } from 'zod';
import {
  createSingleLineSchema,
  defineEndpoint,
  defineEvent,
  publicProfileSchema,
} from '../common';
import { DISCOVER_SEARCH_LENGTH } from './limits';

const discoverQuerySchema = z.object({
  search: createSingleLineSchema(DISCOVER_SEARCH_LENGTH).optional(),
  /** The `nextCursor` of the previous page. */
  cursor: z.string().optional(),
});
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;

const discoverPageSchema = z.object({
  profiles: z.array(publicProfileSchema),
  nextCursor: z.string().nullable(),
});
export type DiscoverPage = z.infer<typeof discoverPageSchema>;

export const discoverProfilesEndpoint = defineEndpoint({
  method: 'get',
  path: '/discover',
  summary: 'List discoverable profiles by name, one page at a time',
  query: discoverQuerySchema,
  response: discoverPageSchema,
});

export const listContactsEndpoint = defineEndpoint({
  method: 'get',
  path: '/contacts',
  summary: 'List accepted-request peers and teammates by name, without blocks in either direction',
  response: z.array(publicProfileSchema),
});

/**
 * Sent when a user's requests, blocks or contacts change. A declined sender and a blocked user never
 * receive it, because its timing would reveal the decline or the block.
 */
export const contactsUpdatedEvent = defineEvent('contacts.updated', {});
export type ContactsUpdatedEvent = z.infer<typeof contactsUpdatedEvent>;
