import { z } from 'zod';
import {
  createSingleLineSchema,
  defineEndpoint,
  defineEvent,
  idSchema,
  publicProfileSchema,
} from '../common';
import { TEAM_ROLES } from '../teams';
import { BIO_LENGTH, DISCOVER_SEARCH_LENGTH } from './limits';

const discoverQuerySchema = z.object({
  search: createSingleLineSchema(DISCOVER_SEARCH_LENGTH).optional(),
  /** The `nextCursor` of the previous page. */
  cursor: z.string().optional(),
});
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;

export const profileWithBioSchema = publicProfileSchema.extend({ bio: z.string().optional() });
export type ProfileWithBio = z.infer<typeof profileWithBioSchema>;

const discoverPageSchema = z.object({
  profiles: z.array(profileWithBioSchema),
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

const contactDetailsSchema = z.object({
  bio: z.string().optional(),
  /** The teams that the contact shares with the caller, by name, with the contact's role in each. */
  sharedTeams: z.array(z.object({ name: z.string(), role: z.enum(TEAM_ROLES) })),
});
export type ContactDetails = z.infer<typeof contactDetailsSchema>;

/** A block does not change the response, which would reveal it. */
export const getContactEndpoint = defineEndpoint({
  method: 'get',
  path: '/contacts/{userId}',
  summary: "Get a contact's bio and shared teams",
  params: z.object({ userId: idSchema }),
  response: contactDetailsSchema,
});

export const bioSchema = z.object({ bio: createSingleLineSchema(BIO_LENGTH) });
export type Bio = z.infer<typeof bioSchema>;

export const getBioEndpoint = defineEndpoint({
  method: 'get',
  path: '/account/bio',
  summary: "Get the caller's bio, which is empty when there is none",
  response: z.object({ bio: z.string() }),
});

export const setBioEndpoint = defineEndpoint({
  method: 'put',
  path: '/account/bio',
  summary: "Set the caller's bio, or remove it with an empty one",
  body: bioSchema,
});

/**
 * Sent when a user's requests, blocks or contacts change. A declined sender and a blocked user never
 * receive it, because its timing would reveal the decline or the block.
 */
export const contactsUpdatedEvent = defineEvent('contacts.updated', {});
export type ContactsUpdatedEvent = z.infer<typeof contactsUpdatedEvent>;
