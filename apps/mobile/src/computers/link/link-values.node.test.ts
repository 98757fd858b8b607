import { createLinkValuesSchema, getNewLinkValues, toLinkInput, toLinkValues } from './link-values';

const EC2_VALUES = { ...getNewLinkValues('ec2', []), accessKeyId: 'AKIAEXAMPLE', secret: 'secret' };

it.each([' EU-West-1 ', 'eu-west-1a', 'Europe (Ireland) eu-west-1'])(
  'parses the region %j as eu-west-1',
  region => {
    expect(createLinkValuesSchema('ec2', false).parse({ ...EC2_VALUES, region }).region).toBe(
      'eu-west-1',
    );
  },
);

it("rejects a Proxmox VE secret without its token's id", () => {
  const values = {
    ...getNewLinkValues('proxmox', []),
    endpoint: 'pve.test',
    secret: '5f1c7a52-93d4',
  };

  const { error } = createLinkValuesSchema('proxmox', false).safeParse(values);

  expect(error.issues).toMatchObject([
    { path: ['secret'], message: expect.stringContaining('token’s ID') },
  ]);
});

it('suggests a name that no other link has', () => {
  expect(getNewLinkValues('ec2', [{ name: 'AWS' }, { name: 'AWS 2' }]).name).toBe('AWS 3');
});

it("does not send the previous region's default endpoint with a new region", () => {
  const link = {
    kind: 'ec2',
    region: 'eu-west-1',
    endpoint: 'https://ec2.eu-west-1.amazonaws.com',
  };

  const input = toLinkInput('ec2', { ...toLinkValues(link), region: 'us-east-1' });

  expect(input.endpoint).toBeUndefined();
});
