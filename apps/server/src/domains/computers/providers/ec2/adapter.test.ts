import { expect, it } from 'vitest';
import { z } from 'zod';
import { createEc2ErrorResponse } from '../../../../../../../dev/fake-provider/apis/aws';
import {
  createFleet,
  LAST_HOUR,
  setUpAdapter,
} from '../../../../../../../test/factories/providers';
import { createFrozenClock } from '../../../../../../../test/fakes/test-clock';
import { createAwsClient } from './aws-client';

const G5_4XLARGE = { machineType: 'g5.4xlarge', gpu: 'A10G', hourlyPrice: '1.6240000000' };
const AUTO_SCALING_TAG = '<item><key>aws:autoscaling:groupName</key><value>farm</value></item>';

/** Lists one instance, after `replacement` was applied to the listing's XML. */
async function listInstance({ fields, replacement = ['', ''] }) {
  const { adapter, provider } = await setUpAdapter('ec2', { fleet: createFleet(1, fields) });
  provider.overrides.set('DescribeInstances', async handleRequest => {
    const xml = await (await handleRequest()).text();
    return new Response(xml.replace(...replacement));
  });
  return (await adapter.listComputers()).computers[0];
}

it('lists the zone, type, GPU and list price', async () => {
  expect((await listInstance({ fields: G5_4XLARGE })).details).toMatchObject({
    region: 'eu-west-1a',
    machineType: 'g5.4xlarge',
    gpu: 'NVIDIA A10G',
    hourlyPrice: { amount: '1.624', currency: 'USD' },
  });
});

it('omits the list price of a Spot instance', async () => {
  const replacement = ['<tagSet>', '<instanceLifecycle>spot</instanceLifecycle><tagSet>'];

  expect((await listInstance({ fields: G5_4XLARGE, replacement })).details.hourlyPrice).toBeNull();
});

it.each(['007', 'R&D <gpu>'])('reads the name %s as text', async name => {
  expect((await listInstance({ fields: { name } })).name).toBe(name);
});

it('decodes a numeric character reference in a name', async () => {
  expect((await listInstance({ replacement: ['render-01', 'caf&#233;'] })).name).toBe('café');
});

it('rejects a listing whose pages never end', async () => {
  const replacement = ['</reservationSet>', '</reservationSet><nextToken>0</nextToken>'];

  await expect(listInstance({ replacement })).rejects.toMatchObject({ reason: 'response_invalid' });
});

it('rejects a page of more than 1,000 instances', async () => {
  const replacement = ['<instancesSet>', `<instancesSet>${'<item/>'.repeat(1000)}`];

  await expect(listInstance({ replacement })).rejects.toMatchObject({ reason: 'response_invalid' });
});

it('omits a terminated instance', async () => {
  expect(await listInstance({ replacement: ['running', 'terminated'] })).toBeUndefined();
});

it.each([
  { description: 'an Elastic IP', replacement: ['amazon', '123456789012'], expected: [] },
  { description: 'an automatic public address', expected: ['public_address_changes'] },
  {
    description: 'instance storage',
    fields: G5_4XLARGE,
    expected: ['local_disks_erased', 'public_address_changes'],
  },
  {
    description: 'an Auto Scaling group',
    replacement: ['<tagSet>', `<tagSet>${AUTO_SCALING_TAG}`],
    expected: ['public_address_changes', 'auto_scaling_replaces'],
  },
])('lists the stop warnings of an instance with $description', async ({ expected, ...options }) => {
  expect((await listInstance(options)).details.stopWarnings).toEqual(expected);
});

it('reads a type and its price once for all instances and listings', async () => {
  const { adapter, provider } = await setUpAdapter('ec2', { fleet: createFleet(3, G5_4XLARGE) });

  await adapter.listComputers();
  await adapter.listComputers();

  expect(['DescribeInstanceTypes', 'GetProducts'].map(provider.countRequests)).toEqual([1, 1]);
});

it.each([
  { status: 503, code: 'RequestLimitExceeded', details: { retryAfterMs: 10_000 } },
  {
    status: 403,
    code: 'UnauthorizedOperation',
    details: { missingPrivileges: ['ec2:DescribeInstances'] },
  },
])('reads $code on a listing as $details', async ({ status, code, details }) => {
  const { adapter, provider } = await setUpAdapter('ec2');
  provider.overrides.set('DescribeInstances', () => createEc2ErrorResponse(status, code, code));

  await expect(adapter.listComputers()).rejects.toMatchObject({ details });
});

it('reads 500 InsufficientInstanceCapacity as a rejected request', async () => {
  const { adapter, getComputer, provider } = await setUpAdapter('ec2');
  provider.overrides.set('StartInstances', () =>
    createEc2ErrorResponse(500, 'InsufficientInstanceCapacity', 'Insufficient capacity.'),
  );

  const error = await adapter
    .requestAction(await getComputer('render-02'), 'start')
    .catch(error => error);

  expect(error.isRequestRejected).toBe(true);
});

it('returns the reason not_permitted when CloudWatch denies access', async () => {
  const { adapter, getComputer, provider } = await setUpAdapter('ec2');
  const xml = '<ErrorResponse><Error><Code>AccessDenied</Code></Error></ErrorResponse>';
  provider.overrides.set('GetMetricStatistics', () => new Response(xml, { status: 403 }));

  const metrics = await adapter.getMetrics(await getComputer('render-01'), LAST_HOUR);

  expect(metrics.missingCpuReason).toBe('not_permitted');
});

it.each([
  { method: 'callEc2', expected: 'https://ec2.eu-west-1.amazonaws.com' },
  { method: 'callCloudWatch', expected: 'https://monitoring.eu-west-1.amazonaws.com' },
  { method: 'callPricing', expected: 'https://api.pricing.us-east-1.amazonaws.com' },
])('addresses $method to $expected by default', async ({ method, expected }) => {
  // It returns the request, and sends nothing.
  const client = { sendRequest: async request => request };
  const credentials = {
    endpoint: 'https://ec2.eu-west-1.amazonaws.com',
    region: 'eu-west-1',
    accessKeyId: 'id',
    token: 'secret',
  };

  const request = await createAwsClient(client, credentials, createFrozenClock())[method](
    'Action',
    {},
    z.unknown(),
  );

  expect(request.origin).toBe(expected);
});
