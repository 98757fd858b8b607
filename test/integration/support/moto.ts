import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { createServer } from 'node:tls';
import { listenOnPort } from '@wardroom/server/infrastructure/http/listen';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { afterAll, beforeAll } from 'vitest';
import { createCertificate } from '../../../dev/certificate';
import { findFreePort, setUpExternalServer } from './external-server';

const REGION = 'eu-west-1';
const API_VERSIONS = { iam: '2010-05-08', ec2: '2016-11-15', monitoring: '2010-08-01' };

/** Wardroom links only to HTTPS. */
async function startTlsProxy(targetPort) {
  const { fingerprint, ...certificate } = await createCertificate();
  const server = createServer(certificate, client => {
    const target = connect(targetPort, '127.0.0.1');
    pipeline(client, target, client, () => target.destroy());
  });
  afterAll(() => void server.close());
  return {
    endpoint: `https://127.0.0.1:${await listenOnPort(server, 0, '127.0.0.1')}`,
    fingerprint,
  };
}

/** Starts the AWS emulator moto, which checks each request's signature and IAM policy. */
export async function setUpMoto() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  setUpExternalServer('moto_server', ['--host', '127.0.0.1', '--port', String(port)], {
    readyUrl: `${url}/moto-api/`,
    // The three requests that create the administrator.
    environment: { INITIAL_NO_AUTH_ACTION_COUNT: '3' },
  });
  const proxy = await startTlsProxy(port);
  let administratorKey = { accessKeyId: 'none', secretAccessKey: 'none' };

  async function callAws(service, Action, parameters) {
    const response = await new AwsClient({
      ...administratorKey,
      service,
      region: REGION,
      retries: 0,
    }).fetch(url, {
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      // moto verifies the signature against its own encoding of the form.
      body: new URLSearchParams({ Action, Version: API_VERSIONS[service], ...parameters })
        .toString()
        .replaceAll('*', '%2A'),
    });
    const xml = await response.text();
    if (!response.ok) throw new Error(`${Action} returned status ${response.status}: ${xml}`);
    return new XMLParser().parse(xml)[`${Action}Response`];
  }

  async function createAccessKey(UserName, PolicyDocument) {
    await callAws('iam', 'CreateUser', { UserName });
    await callAws('iam', 'PutUserPolicy', { UserName, PolicyName: UserName, PolicyDocument });
    const { AccessKey } = (await callAws('iam', 'CreateAccessKey', { UserName }))
      .CreateAccessKeyResult;
    return { accessKeyId: AccessKey.AccessKeyId, secretAccessKey: AccessKey.SecretAccessKey };
  }

  beforeAll(async () => {
    administratorKey = await createAccessKey('administrator', createPolicy('*'));
  });
  return {
    callAws,
    /** Creates an IAM user, and resolves to the request body that links it. */
    async createLinkInput(policy) {
      const accessKey = await createAccessKey(randomUUID(), policy);
      return { kind: 'ec2', name: 'AWS', region: REGION, ...proxy, ...accessKey };
    },
  };
}

export function createPolicy(Action) {
  return JSON.stringify({
    Version: '2012-10-17',
    Statement: [{ Effect: 'Allow', Action, Resource: '*' }],
  });
}
