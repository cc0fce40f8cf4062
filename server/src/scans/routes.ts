import { idParamsSchema, pageQuerySchema, scanPageSchema, scanWriteSchema, storedScanSchema } from '@scanner/core/api';
import { NO_CONTENT, type Routes } from '../http/types';
import { applyChange, newRecordId } from '../sync/changes';
import { addScan, deleteScan, pageScans, readScan } from './queries';

export const scanRoutes: Routes = (app, context) => {
  app.get(
    '/scans',
    { schema: { querystring: pageQuerySchema, response: { 200: scanPageSchema } } },
    ({ user, query }) => pageScans(context, user.id, query),
  );

  app.post('/scans', { schema: { body: scanWriteSchema, response: { 200: storedScanSchema } } }, async (request) => {
    const { id = newRecordId(request), scannedAt = new Date().toISOString() } = request.body;
    await applyChange(context, request, (write) => addScan(write, { ...request.body, id, scannedAt }));
    return readScan(context, request.user.id, id);
  });

  app.delete('/scans/:id', { schema: { params: idParamsSchema, response: NO_CONTENT } }, async (request, reply) => {
    await applyChange(context, request, (write) => deleteScan(write, request.params.id));
    reply.code(204);
  });
};
