import { dataReportWriteSchema, storedDataReportSchema } from '@scanner/core/api';
import type { Routes } from '../http/types';
import { applyChange, newRecordId } from '../sync/changes';
import { addDataReport, readDataReport } from './queries';

export const dataReportRoutes: Routes = (app, context) => {
  app.post(
    '/data-reports',
    { schema: { body: dataReportWriteSchema, response: { 200: storedDataReportSchema } } },
    async (request) => {
      const id = request.body.id ?? newRecordId(request);
      await applyChange(context, request, (write) => addDataReport(write, { ...request.body, id }));
      return readDataReport(context, request.user.id, id);
    },
  );
};
