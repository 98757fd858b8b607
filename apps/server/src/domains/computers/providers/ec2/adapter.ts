import type { Price } from '@wardroom/contracts/computers';
import { z } from 'zod';
import type { Clock } from '../../../../infrastructure/clock';
import { parseRows } from '../fields';
import type { ProviderHttpClient } from '../http-client';
import { fetchAllPages, type ListingPage } from '../listing';
import { createLookupCache } from '../lookup-cache';
import {
  LISTING_MAX_LAG_MS,
  type ComputerProvider,
  type ListedComputer,
  type ProviderCredentials,
  type TaskStatus,
} from '../provider';
import { catchProviderError, ProviderError } from '../provider-error';
import { createAwsClient } from './aws-client';
import {
  instancePageSchema,
  instanceSchema,
  instanceTypeResponseSchema,
  toListedComputer,
  toStatus,
  type Instance,
  type InstanceType,
} from './instances';
import { fetchMetrics } from './metrics';
import { fetchListPrice } from './prices';

export const EC2_PAGE_SIZE = 200;
/** A policy can limit actions to some instances, so the access check tries several. */
const ACCESS_CHECK_MAX_INSTANCE_COUNT = 20;

const API_ACTIONS = {
  start: 'StartInstances',
  stop: 'StopInstances',
  restart: 'RebootInstances',
  force_stop: 'StopInstances',
};
/** `Force` alone still waits for a graceful shutdown. */
const FORCE_STOP_PARAMETERS = { Force: 'true', SkipOsShutdown: 'true' };

/** An accepted start can fall back to `stopped`. A stale read returns `stopped` too, with the earlier reason. */
function getStartStatus({ instanceState, stateReason }: Instance, elapsedMs: number): TaskStatus {
  if (instanceState.name === 'running') return { status: 'succeeded', failureReason: null };
  const hasErrorReason = stateReason?.code && !stateReason.code.includes('Initiated');
  if (instanceState.name === 'stopped' && hasErrorReason && elapsedMs > LISTING_MAX_LAG_MS)
    return { status: 'failed', failureReason: stateReason.message };
  return { status: 'running', failureReason: null };
}

export function createEc2Adapter(
  client: ProviderHttpClient,
  credentials: ProviderCredentials,
  clock: Clock,
): ComputerProvider {
  const aws = createAwsClient(client, credentials, clock);
  const lookUpInstanceType = createLookupCache<InstanceType>(clock);
  const lookUpPrice = createLookupCache<Price>(clock);

  async function describeComputer(instance: Instance): Promise<ListedComputer> {
    const { instanceType, usageOperation, instanceLifecycle } = instance;
    if (!instanceType) return toListedComputer(instance, null, null);
    const product = {
      regionCode: credentials.region ?? '',
      instanceType,
      operation: usageOperation ?? 'RunInstances',
    };
    const [typeDescription, listPrice] = await Promise.all([
      lookUpInstanceType(instanceType, () =>
        aws.callEc2(
          'DescribeInstanceTypes',
          { 'InstanceType.1': instanceType },
          instanceTypeResponseSchema,
        ),
      ),
      lookUpPrice(JSON.stringify(product), () => fetchListPrice(aws, product)),
    ]);
    // The list price is not what a Spot instance costs.
    return toListedComputer(instance, typeDescription, instanceLifecycle ? null : listPrice);
  }

  async function fetchPage(cursor: string | null): Promise<ListingPage> {
    const parameters = { MaxResults: String(EC2_PAGE_SIZE), ...(cursor && { NextToken: cursor }) };
    const { rows, nextToken } = await aws.callEc2(
      'DescribeInstances',
      parameters,
      instancePageSchema,
    );
    const instances = parseRows(instanceSchema, rows);
    const existingInstances = instances.filter(
      ({ instanceState }) => instanceState.name !== 'terminated',
    );
    return {
      computers: await Promise.all(existingInstances.map(describeComputer)),
      isComplete: instances.length === rows.length,
      nextCursor: nextToken,
    };
  }

  function fetchInstance(instanceId: string): Promise<Instance> {
    const bodySchema = instancePageSchema.transform(page => page.rows[0]).pipe(instanceSchema);
    return aws.callEc2('DescribeInstances', { 'InstanceId.1': instanceId }, bodySchema);
  }

  /** A dry run always fails: with 403 when the action is denied, and otherwise with another status. */
  async function isActionPermitted(apiAction: string, instanceId: string): Promise<boolean> {
    const result = await catchProviderError(
      aws.callEc2(apiAction, { 'InstanceId.1': instanceId, DryRun: 'true' }, z.unknown()),
    );
    return !(result instanceof ProviderError && result.details.status === 403);
  }

  return {
    async checkAccess({ computers }) {
      const apiActions = [...new Set(Object.values(API_ACTIONS))];
      for (const { providerComputerId } of computers.slice(0, ACCESS_CHECK_MAX_INSTANCE_COUNT)) {
        const permissions = await Promise.all(
          apiActions.map(apiAction => isActionPermitted(apiAction, providerComputerId)),
        );
        if (permissions.includes(true)) return { isViewOnly: false };
      }
      return { isViewOnly: computers.length > 0 };
    },

    listComputers: () => fetchAllPages(fetchPage),

    async getStatus({ providerComputerId }) {
      return toStatus(await fetchInstance(providerComputerId));
    },

    // EC2 has no tasks, so the id holds what `getTaskStatus` needs.
    async requestAction({ providerComputerId }, action) {
      const parameters = {
        'InstanceId.1': providerComputerId,
        ...(action === 'force_stop' && FORCE_STOP_PARAMETERS),
      };
      await aws.callEc2(API_ACTIONS[action], parameters, z.object({}));
      return [action, providerComputerId, clock.now().getTime()].join(':');
    },

    async getTaskStatus(taskId) {
      const [action, instanceId = '', requestedAtMs] = taskId.split(':');
      if (action !== 'start') return { status: 'succeeded', failureReason: null };
      return getStartStatus(
        await fetchInstance(instanceId),
        clock.now().getTime() - Number(requestedAtMs),
      );
    },

    getMetrics: ({ providerComputerId }, range) => fetchMetrics(aws, providerComputerId, range),
  };
}
