import { SECOND_MS } from '@wardroom/contracts/common';
import type { ProviderAction } from '@wardroom/server/domains/computers/providers/provider';
import { AwsV4Signer } from 'aws4fetch';
import { XMLBuilder } from 'fast-xml-parser';
import { FAKE_REGION, FAKE_SECRET_ACCESS_KEY } from '../account';
import type { FakeComputer } from '../fake-computer';
import {
  beginTask,
  createFakeApi,
  requireWriteAccess,
  throwApiError,
  type FakeApiContext,
} from './fake-api';

type QueryParameters = Partial<Record<string, string>>;

const ERRORS: Record<number, { code: string; status: number }> = {
  401: { code: 'AuthFailure', status: 401 },
  403: { code: 'UnauthorizedOperation', status: 403 },
  404: { code: 'InvalidInstanceID.NotFound', status: 400 },
  409: { code: 'IncorrectInstanceState', status: 400 },
  412: { code: 'DryRunOperation', status: 412 },
};

function createXmlResponse(document: object, status = 200): Response {
  return new Response(new XMLBuilder().build(document), {
    status,
    headers: { 'Content-Type': 'text/xml' },
  });
}

export function createEc2ErrorResponse(status: number, Code: string, Message: string): Response {
  return createXmlResponse({ Response: { Errors: { Error: { Code, Message } } } }, status);
}

function getInstanceId({ numericId }: FakeComputer): string {
  return `i-${numericId.toString(16).padStart(17, '0')}`;
}

function getTypeName({ definition }: FakeComputer): string {
  return definition.machineType ?? `custom.${definition.vcpus}x${definition.memoryGb}`;
}

function getInstance(http: FakeApiContext, instanceId?: string): FakeComputer {
  const instance = http.var.account.computers.find(
    computer => getInstanceId(computer) === instanceId,
  );
  return instance ?? throwApiError(404, `The instance ID '${instanceId}' does not exist`);
}

function findInstanceOfType(http: FakeApiContext, typeName?: string): FakeComputer | undefined {
  return http.var.account.computers.find(computer => getTypeName(computer) === typeName);
}

function toReservation(computer: FakeComputer, nowMs: number): object {
  const { definition, publicAddress } = computer;
  const state = computer.getPowerState(nowMs);
  const hasFailedToStart = definition.neverFinishesStarting && computer.transitionEndMs > 0;
  const code = hasFailedToStart ? 'Client.InternalError' : 'Client.UserInitiatedShutdown';
  const instance = {
    instanceId: getInstanceId(computer),
    instanceType: getTypeName(computer),
    instanceState: { name: state === 'starting' ? 'pending' : state },
    stateReason: state === 'stopped' ? { code, message: code } : undefined,
    placement: { availabilityZone: `${FAKE_REGION}a` },
    privateIpAddress: computer.privateAddress,
    tagSet: { item: [{ key: 'Name', value: definition.name }] },
    ...(state !== 'stopped' && {
      ipAddress: publicAddress,
      networkInterfaceSet: {
        item: [{ association: { publicIp: publicAddress, ipOwnerId: 'amazon' } }],
      },
    }),
  };
  return { instancesSet: { item: [instance] } };
}

function describeInstances(http: FakeApiContext, parameters: QueryParameters): object {
  const { 'InstanceId.1': instanceId, NextToken = 0, MaxResults = Infinity } = parameters;
  const computers = instanceId ? [getInstance(http, instanceId)] : http.var.account.computers;
  const endIndex = Number(NextToken) + Number(MaxResults);
  const page = computers.slice(Number(NextToken), endIndex);
  return {
    reservationSet: { item: page.map(computer => toReservation(computer, http.env.nowMs)) },
    nextToken: endIndex < computers.length ? endIndex : undefined,
  };
}

function describeInstanceTypes(http: FakeApiContext, parameters: QueryParameters): object {
  const definition = findInstanceOfType(http, parameters['InstanceType.1'])?.definition;
  if (!definition) return { instanceTypeSet: '' };
  const { vcpus, memoryGb, gpu } = definition;
  const instanceType = {
    vCpuInfo: { defaultVCpus: Math.ceil(vcpus) },
    memoryInfo: { sizeInMiB: memoryGb * 1024 },
    instanceStorageSupported: Boolean(gpu),
    gpuInfo: gpu && { gpus: { item: [{ manufacturer: 'NVIDIA', name: gpu, count: 1 }] } },
  };
  return { instanceTypeSet: { item: [instanceType] } };
}

function getMetricStatistics(http: FakeApiContext, parameters: QueryParameters): object {
  const { StartTime = '', EndTime = '', Period } = parameters;
  const periodMs = Number(Period) * SECOND_MS;
  const points = getInstance(http, parameters['Dimensions.member.1.Value'])
    .listReports(Date.parse(StartTime), Date.parse(EndTime), periodMs)
    .filter(report => report.state === 'running')
    .map(({ timeMs, cpuPct }) => ({
      Timestamp: new Date(timeMs - periodMs).toISOString(),
      Average: cpuPct,
    }));
  // CloudWatch does not order its points.
  return { GetMetricStatisticsResult: { Datapoints: { member: points.reverse() } } };
}

function runAction(
  http: FakeApiContext,
  parameters: QueryParameters,
  action: ProviderAction,
): object {
  const instance = getInstance(http, parameters['InstanceId.1']);
  requireWriteAccess(http);
  if (parameters.DryRun) throwApiError(412, 'Request would have succeeded.');
  const task = beginTask(http, instance, parameters.SkipOsShutdown ? 'force_stop' : action, 409);
  return { requestId: task.id };
}

const QUERY_HANDLERS: Record<
  string,
  (http: FakeApiContext, parameters: QueryParameters) => object
> = {
  DescribeInstances: describeInstances,
  DescribeInstanceTypes: describeInstanceTypes,
  GetMetricStatistics: getMetricStatistics,
  StartInstances: (http, parameters) => runAction(http, parameters, 'start'),
  StopInstances: (http, parameters) => runAction(http, parameters, 'stop'),
  RebootInstances: (http, parameters) => runAction(http, parameters, 'restart'),
};

async function getProducts(http: FakeApiContext): Promise<object> {
  const { Filters } = await http.req.json<{ Filters: { Field: string; Value: string }[] }>();
  const typeName = Filters.find(filter => filter.Field === 'instanceType')?.Value;
  const USD = findInstanceOfType(http, typeName)?.definition.hourlyPrice;
  const offer = { priceDimensions: { rate: { pricePerUnit: { USD } } } };
  return { PriceList: USD ? [JSON.stringify({ terms: { OnDemand: { offer } } })] : [] };
}

async function verifySignature({ req, var: { account } }: FakeApiContext): Promise<void> {
  const authorization = req.header('Authorization') ?? '';
  const [, , region, service] = authorization.split('/');
  const target = req.header('X-Amz-Target');
  const expectedAuthorization = await new AwsV4Signer({
    url: req.url,
    headers: target ? { 'X-Amz-Target': target } : {},
    body: await req.text(),
    datetime: req.header('X-Amz-Date'),
    accessKeyId: account.name,
    secretAccessKey: FAKE_SECRET_ACCESS_KEY,
    region,
    service,
  }).authHeader();
  if (authorization !== expectedAuthorization) throwApiError(401, 'The signature does not match.');
}

/** EC2, CloudWatch and the Price List API. Its responses have only the fields that the adapter reads. */
export const awsApi = createFakeApi((standardStatus, message) => {
  const { code, status } = ERRORS[standardStatus] ?? {
    code: 'Unavailable',
    status: standardStatus,
  };
  return createEc2ErrorResponse(status, code, message);
});

awsApi.post('/', async http => {
  await verifySignature(http);
  if (http.req.header('X-Amz-Target')) return http.json(await getProducts(http));
  const parameters = Object.fromEntries(new URLSearchParams(await http.req.text()));
  const { Action = '' } = parameters;
  const handleAction =
    QUERY_HANDLERS[Action] ?? throwApiError(400, `The action ${Action} is not valid.`);
  return createXmlResponse({ [`${Action}Response`]: handleAction(http, parameters) });
});
