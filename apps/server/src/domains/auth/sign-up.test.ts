import { expect, it } from 'vitest';
import { createEmailAddress, signInByEmail } from '../../../../../test/factories/auth';
import { createInvite, createTeam } from '../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { signUpAllowlistSchema } from '../../infrastructure/config/fields';

const server = await setUpTestServer({
  config: {
    SIGN_UP_ALLOWLIST: signUpAllowlistSchema.parse('Studio.example, @müller.de, kai@example.org'),
  },
});

it.each(['ola@studio.example', 'max@xn--mller-kva.de', 'kai@example.org'])(
  'creates an account for %s',
  async email => {
    await expect(signInByEmail(server, email)).resolves.toMatchObject({ account: { email } });
  },
);

it.each(['ola@example.org', 'ola@notstudio.example', 'ola@sub.studio.example'])(
  'rejects an account for %s',
  async email => {
    await expect(signInByEmail(server, email)).rejects.toMatchObject({
      status: 403,
      code: 'sign_up_restricted',
    });
  },
);

it('creates an account for an invited address', async () => {
  const owner = await server.createUser();
  const email = createEmailAddress();
  await createInvite(server, { team: await createTeam(server, { owner }), inviter: owner, email });

  await expect(signInByEmail(server, email)).resolves.toMatchObject({ account: { email } });
});

it('signs in an existing account that is not listed', async () => {
  const { id, email } = await server.createUser();

  await expect(signInByEmail(server, email)).resolves.toMatchObject({ account: { id } });
});
