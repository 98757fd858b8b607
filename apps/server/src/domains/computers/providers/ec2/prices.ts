import type { Price } from '@wardroom/contracts/computers';
import { z } from 'zod';
import { parseRows, priceAmountSchema } from '../fields';
import { JSON_FORMAT, parseOptionalBody } from '../http-client';
import type { AwsClient } from './aws-client';

/** Each product is a JSON document inside a string. */
const priceListSchema = z.object({ PriceList: z.array(z.string()).max(100) });
const dimensionSchema = z.object({ pricePerUnit: z.object({ USD: priceAmountSchema }) });
const offerSchema = z.object({ priceDimensions: z.record(z.string(), dimensionSchema) });
const productSchema = z.object({
  terms: z.object({ OnDemand: z.record(z.string(), offerSchema) }),
});

/** The public on-demand price, which includes no discount, volume or traffic. */
export async function fetchListPrice(
  aws: AwsClient,
  product: { regionCode: string; instanceType: string; operation: string },
): Promise<Price | null> {
  const attributes = { ...product, tenancy: 'Shared', capacitystatus: 'Used' };
  const Filters = Object.entries(attributes).map(([Field, Value]) => ({
    Type: 'TERM_MATCH',
    Field,
    Value,
  }));
  const { PriceList } = await aws.callPricing(
    'GetProducts',
    { ServiceCode: 'AmazonEC2', Filters },
    priceListSchema,
  );
  const documents = await Promise.all(PriceList.map(text => parseOptionalBody(JSON_FORMAT, text)));
  const amount = parseRows(productSchema, documents)
    .flatMap(({ terms }) => Object.values(terms.OnDemand))
    .flatMap(offer => Object.values(offer.priceDimensions))
    .map(dimension => dimension.pricePerUnit.USD)
    // A Capacity Block of the same type is listed at 0.
    .find(price => price && price !== '0');
  return amount ? { amount, currency: 'USD' } : null;
}
