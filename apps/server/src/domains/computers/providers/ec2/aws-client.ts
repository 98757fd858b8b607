import { getDefaultEndpoint } from '@wardroom/contracts/computers';
import { AwsV4Signer } from 'aws4fetch';
import { z } from 'zod';
import type { Clock } from '../../../../infrastructure/clock';
import { parseXml } from '../../../../infrastructure/xml';
import { failureReasonSchema } from '../fields';
import type { ProviderHttpClient, ProviderRequest, ResponseFormat } from '../http-client';
import type { ProviderCredentials } from '../provider';

const PRICING_REGION = 'us-east-1';

const errorSchema = z
  .object({ Error: z.object({ Code: z.string(), Message: failureReasonSchema }) })
  .transform(body => ({ code: body.Error.Code, message: body.Error.Message }));

const XML_FORMAT: ResponseFormat = {
  parseBody: parseXml,
  errorSchema: z.union([
    z
      .object({ Response: z.object({ Errors: errorSchema }) })
      .transform(body => body.Response.Errors),
    // CloudWatch's form.
    z.object({ ErrorResponse: errorSchema }).transform(body => body.ErrorResponse),
  ]),
  statusesByErrorCode: new Map([
    ['AuthFailure', 401],
    ['InvalidClientTokenId', 401],
    ['SignatureDoesNotMatch', 401],
    ['InsufficientInstanceCapacity', 409],
    ['RequestLimitExceeded', 429],
    ['Throttling', 429],
  ]),
};

interface AwsService {
  signingName: string;
  region: string;
  subdomain: string;
}

type QueryCall = <Body>(
  action: string,
  parameters: Record<string, string>,
  bodySchema: z.ZodType<Body>,
) => Promise<Body>;

export interface AwsClient {
  callEc2: QueryCall;
  callCloudWatch: QueryCall;
  callPricing: <Body>(action: string, input: object, bodySchema: z.ZodType<Body>) => Promise<Body>;
}

/** Only signs with aws4fetch: its own client, like the AWS SDK, would repeat an action after a 503. */
export function createAwsClient(
  client: ProviderHttpClient,
  credentials: ProviderCredentials,
  clock: Clock,
): AwsClient {
  const region = credentials.region ?? '';
  // Any other endpoint, such as an emulator's, serves all three services itself.
  const isDefaultEndpoint = credentials.endpoint === getDefaultEndpoint('ec2', region);

  async function signRequest(
    service: AwsService,
    headers: Record<string, string>,
    body: string,
  ): Promise<ProviderRequest> {
    const origin = isDefaultEndpoint
      ? `https://${service.subdomain}.${service.region}.amazonaws.com`
      : credentials.endpoint;
    const signedRequest = await new AwsV4Signer({
      method: 'POST',
      url: `${origin}/`,
      headers,
      body,
      service: service.signingName,
      region: service.region,
      accessKeyId: credentials.accessKeyId ?? '',
      secretAccessKey: credentials.token,
      datetime: clock
        .now()
        .toISOString()
        .replace(/[:-]|\.\d{3}/g, ''),
    }).sign();
    return {
      method: 'POST',
      origin,
      path: '/',
      headers: Object.fromEntries(signedRequest.headers),
      body,
    };
  }

  function createQueryCall(
    serviceName: string,
    privilegePrefix: string,
    version: string,
  ): QueryCall {
    return async (action, parameters, bodySchema) => {
      const request = await signRequest(
        { signingName: serviceName, subdomain: serviceName, region },
        { 'Content-Type': 'application/x-www-form-urlencoded; charset=utf-8' },
        new URLSearchParams({ Action: action, Version: version, ...parameters }).toString(),
      );
      const rootName = `${action}Response`;
      return client.sendRequest(
        { ...request, format: XML_FORMAT, privilege: `${privilegePrefix}:${action}` },
        z
          .record(z.string(), z.unknown())
          .transform(document => document[rootName])
          .pipe(bodySchema),
      );
    };
  }

  return {
    callEc2: createQueryCall('ec2', 'ec2', '2016-11-15'),
    callCloudWatch: createQueryCall('monitoring', 'cloudwatch', '2010-08-01'),
    async callPricing(action, input, bodySchema) {
      const request = await signRequest(
        { signingName: 'pricing', subdomain: 'api.pricing', region: PRICING_REGION },
        {
          'Content-Type': 'application/x-amz-json-1.1',
          'X-Amz-Target': `AWSPriceListService.${action}`,
        },
        JSON.stringify(input),
      );
      return client.sendRequest(request, bodySchema);
    },
  };
}
