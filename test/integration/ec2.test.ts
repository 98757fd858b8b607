import { MINUTE_MS } from '@wardroom/contracts/common';
import { PROVIDER_KINDS } from '@wardroom/contracts/computers';
import { expect, it, onTestFinished } from 'vitest';
import { createComputersTeam } from '../factories/computers';
import { createAdapter } from '../factories/providers';
import { TEST_START_TIME_MS } from '../fakes/test-clock';
import { advanceAndRunJobs, setUpComputersServer } from '../server/computers-server';
import { createPolicy, setUpMoto } from './support/moto';

// moto names a CloudWatch privilege after the service's signing name.
const POLICY = PROVIDER_KINDS.ec2.privileges.replace('cloudwatch:', 'monitoring:');

const moto = await setUpMoto();
const server = await setUpComputersServer();

/** Launches `render-01`, until the current test ends. */
async function launchInstance() {
  const { instancesSet } = await moto.callAws('ec2', 'RunInstances', {
    ImageId: 'ami-12c6146b',
    InstanceType: 'g5.4xlarge',
    MinCount: '1',
    MaxCount: '1',
    'TagSpecification.1.ResourceType': 'instance',
    'TagSpecification.1.Tag.1.Key': 'Name',
    'TagSpecification.1.Tag.1.Value': 'render-01',
  });
  const { instanceId } = instancesSet.item;
  onTestFinished(() => moto.callAws('ec2', 'TerminateInstances', { 'InstanceId.1': instanceId }));
  return instanceId;
}

async function createMotoTeam() {
  const team = await createComputersTeam(server);
  await team.linkProvider(await moto.createLinkInput(POLICY));
  return team;
}

it("links with the documented policy, and lists an instance's details", async () => {
  await launchInstance();

  const team = await createMotoTeam();

  expect(await team.getDetail('render-01')).toMatchObject({
    link: { status: 'ok', isViewOnly: false },
    computer: { state: 'running', vcpus: 16, memoryGb: 64 },
    region: 'eu-west-1a',
    machineType: 'g5.4xlarge',
    gpu: 'NVIDIA A10G',
  });
});

it.each([
  { action: 'stop', setUpAction: 'StartInstances', expected: 'stopped' },
  { action: 'start', setUpAction: 'StopInstances', expected: 'running' },
])('leaves an instance $expected after a $action', async ({ action, setUpAction, expected }) => {
  const instance = { 'InstanceId.1': await launchInstance() };
  await moto.callAws('ec2', setUpAction, instance);
  const team = await createMotoTeam();

  await team.runAction('render-01', action);
  await advanceAndRunJobs(server);

  const { reservationSet } = await moto.callAws('ec2', 'DescribeInstances', instance);
  expect(reservationSet.item.instancesSet.item.instanceState.name).toBe(expected);
  expect(await team.getComputer('render-01')).toMatchObject({
    state: expected,
    lastAction: { outcome: 'succeeded' },
  });
});

it('reports a restart as only requested', async () => {
  await launchInstance();
  const team = await createMotoTeam();

  await team.runAction('render-01', 'restart');
  await advanceAndRunJobs(server);

  expect((await team.getComputer('render-01')).lastAction.isRequestedOnly).toBe(true);
});

it("charts CloudWatch's CPU use", async () => {
  await moto.callAws('monitoring', 'PutMetricData', {
    Namespace: 'AWS/EC2',
    'MetricData.member.1.MetricName': 'CPUUtilization',
    'MetricData.member.1.Dimensions.member.1.Name': 'InstanceId',
    'MetricData.member.1.Dimensions.member.1.Value': await launchInstance(),
    'MetricData.member.1.Timestamp': new Date(TEST_START_TIME_MS - 10 * MINUTE_MS).toISOString(),
    'MetricData.member.1.Value': '42',
  });
  const team = await createMotoTeam();

  await advanceAndRunJobs(server, 0);

  const { samples } = await team.getCpuHistory('render-01');
  expect(samples.flatMap(sample => sample.cpuPct ?? [])).toEqual(Array(5).fill(42));
});

it('rejects a wrong secret access key', async () => {
  const linkInput = await moto.createLinkInput(POLICY);
  const { adapter } = createAdapter({ ...linkInput, secretAccessKey: 'wrong' });

  await expect(adapter.listComputers()).rejects.toMatchObject({ reason: 'token_rejected' });
});

it('reports a key that can only describe as view only', async () => {
  await launchInstance();
  const { adapter } = createAdapter(await moto.createLinkInput(createPolicy('ec2:Describe*')));

  expect(await adapter.checkAccess(await adapter.listComputers())).toEqual({ isViewOnly: true });
});
