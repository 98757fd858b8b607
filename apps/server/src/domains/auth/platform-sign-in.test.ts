import { hash, randomUUID } from 'node:crypto';
import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import { platformSignInEndpoint } from '@wardroom/contracts/auth';
import { expect, it } from 'vitest';
import { createIdentityIssuer } from '../../../../../dev/stand-ins/identity-issuer';
import { createEmailAddress, failSignIn, TEST_DEVICE } from '../../../../../test/factories/auth';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = await setUpTestServer({
  config: { APPLE_CLIENT_ID: 'apple-client', GOOGLE_CLIENT_ID: 'google-client' },
});

const NONCE = 'nonce-1';
const INVALID_TOKEN = { status: 401, code: 'invalid_identity_token' };
const PROVIDER_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'apple-client', nonce: hash('sha256', NONCE) },
  google: { iss: 'https://accounts.google.com', aud: 'google-client' },
};

function signToken(provider, claims, issuer = server.identityIssuer) {
  return issuer.signIdentityToken({
    ...PROVIDER_CLAIMS[provider],
    sub: randomUUID(),
    email: createEmailAddress('gmail.com'),
    email_verified: true,
    exp: Math.floor(server.clock.now().getTime() / 1000) + 600,
    ...claims,
  });
}

async function signInWith(provider, claims, bodyOverrides) {
  const identityToken = await signToken(provider, claims);
  const nonce = provider === 'apple' ? NONCE : undefined;
  const body = { provider, identityToken, nonce, device: TEST_DEVICE, ...bodyOverrides };
  return server.anonymous.request(platformSignInEndpoint, { body });
}

it.each([
  ['apple', { email: 'one@example.com', email_verified: true }],
  ['apple', { email: 'two@example.com', email_verified: 'true' }],
  ['google', { email: 'three@gmail.com' }],
  ['google', { email: 'four@gmail.com', iss: 'accounts.google.com' }],
  ['google', { email: 'five@example.com', hd: 'example.com' }],
])('creates an account for %s with %j', async (provider, claims) => {
  const { account } = await signInWith(provider, claims);

  expect(account).toMatchObject({ email: claims.email, displayName: '' });
});

it.each([
  ['apple', { email: 'six@example.com', email_verified: 'false' }],
  ['apple', { email: 'six@example.com', email_verified: undefined }],
  ['google', { email: 'six@gmail.com', email_verified: false }],
  ['google', { email: 'six@example.com' }],
  ['google', { email: 'six@notgmail.com' }],
])('requires an e-mail code for %s with %j', async (provider, claims) => {
  await expect(signInWith(provider, claims)).rejects.toMatchObject({
    code: 'email_code_required',
    details: { email: claims.email },
  });
});

it.each([
  ['another issuer', { iss: 'https://accounts.google.com' }],
  ['another audience', { aud: 'google-client' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
  ['another nonce', { nonce: hash('sha256', 'nonce-2') }],
  ['no nonce', { nonce: undefined }],
])('rejects a token with %s', async (_title, claims) => {
  await expect(signInWith('apple', claims)).rejects.toMatchObject(INVALID_TOKEN);
});

it('rejects an Apple sign-in that uses no nonce', async () => {
  const signIn = signInWith('apple', { nonce: undefined }, { nonce: undefined });

  await expect(signIn).rejects.toMatchObject(INVALID_TOKEN);
});

it('rejects a token signed with another key', async () => {
  const identityToken = await signToken('apple', {}, createIdentityIssuer());

  await expect(signInWith('apple', {}, { identityToken })).rejects.toMatchObject(INVALID_TOKEN);
});

it('signs in to the existing account of a verified address', async () => {
  const user = await server.createUser();

  const { account } = await signInWith('apple', { email: user.email.toUpperCase() });

  expect(account.id).toBe(user.id);
});

it('recognises an identity after its address changes', async () => {
  const first = await signInWith('apple', { sub: 'returning' });

  const second = await signInWith('apple', { sub: 'returning' });

  expect(second.account).toEqual(first.account);
});

it('distinguishes equal subjects of different providers', async () => {
  const apple = await signInWith('apple', { sub: 'shared' });

  const google = await signInWith('google', { sub: 'shared' });

  expect(google.account.id).not.toBe(apple.account.id);
});

it('works while code sign-in is locked', async () => {
  const email = createEmailAddress();
  await failSignIn(server, email, 5);

  await expect(signInWith('apple', { email })).resolves.toHaveProperty('accessToken');
});

it('creates a new account for the identity of a deleted one', async () => {
  const user = await server.createUser();
  const claims = { sub: 'deleted', email: user.email };
  await signInWith('apple', claims);
  await user.request(deleteAccountEndpoint);

  const { account } = await signInWith('apple', claims);

  expect(account.id).not.toBe(user.id);
});

it('rejects a provider that has no client id', async ({ onTestFinished }) => {
  await server.restartServer({ GOOGLE_CLIENT_ID: undefined });
  onTestFinished(() => server.restartServer());

  await expect(signInWith('google')).rejects.toMatchObject(INVALID_TOKEN);
});
