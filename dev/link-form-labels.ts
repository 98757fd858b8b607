// The link form's labels, for the preview's panel and the browser tests.

export const PROVIDER_LABELS = {
  ec2: 'Amazon EC2',
  digitalocean: 'DigitalOcean',
  hetzner: 'Hetzner Cloud',
  proxmox: 'Proxmox VE',
  wardroom: 'Another provider',
};

export const FIELD_LABELS = {
  endpoint: 'Endpoint',
  region: 'Region',
  accessKeyId: 'Access key ID',
  secretAccessKey: 'Secret access key',
  token: 'Access token',
};
