import { generateKeyPairSync } from 'node:crypto';
import { Hono } from 'hono';
import { jwtVerify } from 'jose';
import { afterAll } from 'vitest';
import { serveApp } from '../../dev/serve-app';

/** Apple's token and revocation endpoints. The code `valid-X` is exchanged for `token-X`. */
export async function setUpAppleServer() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const config = {
    APPLE_CLIENT_ID: 'app.wardroom',
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_KEY_ID: 'KEY1234567',
    APPLE_PRIVATE_KEY: privateKey,
  };
  const state = { revokedTokens: [], isDown: false };
  const expectedClaims = {
    issuer: config.APPLE_TEAM_ID,
    subject: config.APPLE_CLIENT_ID,
    audience: 'https://appleid.apple.com',
    requiredClaims: ['iat', 'exp'],
  };

  const app = new Hono();
  app.use(async (http, next) => {
    if (state.isDown) return http.text('Service Unavailable', 503);
    const form = await http.req.parseBody();
    const secret = await jwtVerify(form.client_secret, publicKey, expectedClaims).catch(() => null);
    const isClient =
      form.client_id === config.APPLE_CLIENT_ID &&
      secret?.protectedHeader.kid === config.APPLE_KEY_ID;
    return isClient ? next() : http.json({ error: 'invalid_client' }, 400);
  });
  app.post('/auth/token', async http => {
    const { code, grant_type } = await http.req.parseBody();
    if (grant_type !== 'authorization_code' || !code.startsWith('valid-'))
      return http.json({ error: 'invalid_grant' }, 400);
    return http.json({ token_type: 'Bearer', refresh_token: code.replace('valid-', 'token-') });
  });
  app.post('/auth/revoke', async http => {
    state.revokedTokens.push((await http.req.parseBody()).token);
    return http.body(null, 200);
  });

  const { url, stop } = await serveApp(app);
  afterAll(stop);
  return { url, config, state };
}
