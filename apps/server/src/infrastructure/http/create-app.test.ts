import { getAccountEndpoint } from '@wardroom/contracts/account';
import { getHealthEndpoint } from '@wardroom/contracts/common';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = await setUpTestServer();

it('reports its health without an access token', async () => {
  expect(await server.anonymous.request(getHealthEndpoint)).toEqual({ status: 'ok' });
});

it('rejects a protected route without an access token', async () => {
  await expect(server.anonymous.request(getAccountEndpoint)).rejects.toMatchObject({
    status: 401,
    code: 'unauthenticated',
  });
});

it('returns the error format for an unknown route', async () => {
  const response = await fetch(`${server.url}/unknown`);

  expect(await response.json()).toEqual({
    error: { code: 'not_found', message: 'route does not exist' },
  });
});

it.each([
  ['Strict-Transport-Security', 'max-age=63072000; includeSubDomains'],
  ['Cache-Control', 'no-store'],
  ['X-Content-Type-Options', 'nosniff'],
])('sends the %s header', async (name, expected) => {
  const response = await fetch(`${server.url}/health`);

  expect(response.headers.get(name)).toBe(expected);
});

it('generates the OpenAPI document from the contracts', async () => {
  const document = await (await fetch(`${server.url}/openapi.json`)).json();

  const { schema } = document.paths['/account'].get.responses['2XX'].content['application/json'];
  expect(schema.required).toContain('displayName');
});
