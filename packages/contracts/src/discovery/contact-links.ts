import { z } from 'zod';
import { defineEndpoint } from '../common';
import { profileWithBioSchema } from './people';

const contactLinkSchema = z.object({ url: z.string() });
export type ContactLink = z.infer<typeof contactLinkSchema>;

export const ensureContactLinkEndpoint = defineEndpoint({
  method: 'put',
  path: '/contact-link',
  summary: "Get the caller's contact link, creating it if there is none",
  response: contactLinkSchema,
});

export const revokeContactLinkEndpoint = defineEndpoint({
  method: 'delete',
  path: '/contact-link',
  summary: "Revoke the caller's contact link",
});

export const lookUpContactLinkEndpoint = defineEndpoint({
  method: 'post',
  path: '/contact-link/lookup',
  summary: "Get the profile that a contact link's token names",
  isReadOnly: true,
  body: z.object({ token: z.string() }),
  response: profileWithBioSchema,
});

export const getContactPageEndpoint = defineEndpoint({
  method: 'get',
  path: '/contact/{token}',
  summary: 'Get the web page that a contact link opens without the app',
  isPublic: true,
  params: z.object({ token: z.string() }),
});
