import { alternativesQuerySchema, alternativesSchema, productQuerySchema } from '@scanner/core/api';
import { parseBarcode } from '@scanner/core/barcode';
import { FIELD_PROBLEMS, isPhotoKey, productSchema } from '@scanner/core/model';
import { z } from 'zod';
import { ApiError } from '../errors';
import type { Routes } from '../http/types';
import { checkMembers } from '../profiles/queries';
import { findAlternatives } from './alternatives/findAlternatives';
import { lookUpProduct } from './lookup';
import { createProvider } from './provider';

const CHECK_THE_NUMBER = 'Product not found. Its last digit does not match the others, so check the number.';

function readBarcode(text: string) {
  const barcode = parseBarcode(text);
  if (barcode.kind === 'barcode') return barcode;
  const message = FIELD_PROBLEMS.barcode_format;
  throw new ApiError('invalid_input', { message, fields: [{ field: 'barcode', problem: 'barcode_format', message }] });
}

export const productRoutes: Routes = (app, context) => {
  const services = { ...context, provider: createProvider(context, app.log) };
  app.addHook('onClose', () => services.provider.close());

  app.get(
    '/products/:barcode',
    {
      schema: {
        params: z.object({ barcode: z.string() }),
        querystring: productQuerySchema,
        response: { 200: productSchema },
      },
    },
    async ({ params, query, user }) => {
      const { key, checkDigitValid } = readBarcode(params.barcode);
      const lookup = await lookUpProduct(services, key, { userId: user.id, language: query.language });
      if (lookup.kind === 'found') return lookup.product;
      if (lookup.kind === 'unavailable')
        throw new ApiError('provider_unavailable', { retryAfterMs: lookup.retryAfterMs });
      throw new ApiError('product_not_found', checkDigitValid ? {} : { message: CHECK_THE_NUMBER });
    },
  );

  app.get(
    '/alternatives',
    { schema: { querystring: alternativesQuerySchema, response: { 200: alternativesSchema } } },
    async ({ query: { productKey, members = [], country }, user }) => {
      await checkMembers({ db: context.db, userId: user.id }, members);
      // Only a database's record says what kind of product it is, so a label by itself has no alternatives.
      if (isPhotoKey(productKey)) return { products: [] };
      const { key } = readBarcode(productKey);
      return findAlternatives(services, key, { userId: user.id, memberIds: members, country });
    },
  );
};
