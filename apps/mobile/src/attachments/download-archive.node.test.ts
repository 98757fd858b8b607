import { createTestServices } from '../../../../test/app/test-services';
import { downloadArchive } from './download-archive';

it('rejects an archive that lacks its end record', async () => {
  const { services, capabilities } = await createTestServices();
  capabilities.files.readLastBytes.mockResolvedValue(Array(22).fill(0xff));

  const download = downloadArchive(services, '/receipts/export', 'exports/receipts.zip', {});

  await expect(download).rejects.toMatchObject({ code: 'network_error' });
});
