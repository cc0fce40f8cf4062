import {
  pageQuerySchema,
  productNotesPageSchema,
  productNotesParamsSchema,
  productNotesWriteSchema,
  storedProductNotesSchema,
} from '@scanner/core/api';
import { ApiError } from '../errors';
import type { Routes } from '../http/types';
import { applyChange } from '../sync/changes';
import { findNotes, pageNotes, saveNotes } from './queries';

export const productNotesRoutes: Routes = (app, context) => {
  app.get(
    '/product-notes',
    { schema: { querystring: pageQuerySchema, response: { 200: productNotesPageSchema } } },
    ({ user, query }) => pageNotes(context, user.id, query),
  );

  app.patch(
    '/product-notes/:productKey',
    {
      schema: {
        params: productNotesParamsSchema,
        body: productNotesWriteSchema,
        response: { 200: storedProductNotesSchema },
      },
    },
    async (request) => {
      const { productKey } = request.params;
      await applyChange(context, request, (write) => saveNotes(write, { ...request.body, productKey }));
      const [notes] = await findNotes(context, request.user.id, [productKey]);
      if (!notes) throw new ApiError('not_found');
      return notes;
    },
  );
};
