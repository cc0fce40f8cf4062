import {
  cupboardProductsSchema,
  idParamsSchema,
  journalPageSchema,
  journalQuerySchema,
  purchaseWriteSchema,
  storedPurchaseSchema,
} from '@scanner/core/api';
import { purchaseEditSchema } from '@scanner/core/model';
import { NO_CONTENT, type Routes } from '../http/types';
import { applyChange, newRecordId } from '../sync/changes';
import { deleteRecord } from '../sync/records';
import { addPurchase, editPurchase, findCupboardProducts, pagePurchases, readPurchase } from './queries';

export const journalRoutes: Routes = (app, context) => {
  app.get(
    '/journal',
    { schema: { querystring: journalQuerySchema, response: { 200: journalPageSchema } } },
    ({ user, query }) => pagePurchases(context, user.id, query),
  );

  app.get('/journal/products', { schema: { response: { 200: cupboardProductsSchema } } }, async ({ user }) => ({
    products: await findCupboardProducts(context, user.id),
  }));

  app.post(
    '/journal',
    { schema: { body: purchaseWriteSchema, response: { 200: storedPurchaseSchema } } },
    async (request) => {
      const id = request.body.id ?? newRecordId(request);
      await applyChange(context, request, (write) => addPurchase(write, { ...request.body, id }));
      return readPurchase(context, request.user.id, id);
    },
  );

  app.patch(
    '/journal/:id',
    { schema: { params: idParamsSchema, body: purchaseEditSchema, response: { 200: storedPurchaseSchema } } },
    async (request) => {
      await applyChange(context, request, (write) => editPurchase(write, request.params.id, request.body));
      return readPurchase(context, request.user.id, request.params.id);
    },
  );

  app.delete('/journal/:id', { schema: { params: idParamsSchema, response: NO_CONTENT } }, async (request, reply) => {
    await applyChange(context, request, (write) => deleteRecord(write, 'journal_entries', request.params.id));
    reply.code(204);
  });
};
