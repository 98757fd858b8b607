import { PROVIDER_KINDS } from '@wardroom/contracts/computers';
import { expect, it } from 'vitest';
import { createAdapter } from '../factories/providers';
import { createPolicy, setUpMoto } from './support/moto';

// moto names a CloudWatch privilege after the service's signing name.
const POLICY = PROVIDER_KINDS.ec2.privileges.replace('cloudwatch:', 'monitoring:');

const moto = await setUpMoto();

async function launchInstance(name) {
  const { instancesSet } = await moto.callAws('ec2', 'RunInstances', {
    ImageId: 'ami-12c6146b',
    InstanceType: 'g5.4xlarge',
    MinCount: '1',
    MaxCount: '1',
    'TagSpecification.1.ResourceType': 'instance',
    'TagSpecification.1.Tag.1.Key': 'Name',
    'TagSpecification.1.Tag.1.Value': name,
  });
  return instancesSet.item.instanceId;
}

it('rejects a wrong secret access key', async () => {
  const linkInput = await moto.createLinkInput(POLICY);
  const { adapter } = createAdapter({ ...linkInput, secretAccessKey: 'wrong' });

  await expect(adapter.listComputers()).rejects.toMatchObject({ reason: 'token_rejected' });
});

it('reports a key that can only describe as view only', async () => {
  await launchInstance('viewed');
  const { adapter } = createAdapter(await moto.createLinkInput(createPolicy('ec2:Describe*')));

  expect(await adapter.checkAccess(await adapter.listComputers())).toEqual({ isViewOnly: true });
});
