import { monthlyReportSchema, reportParamsSchema, reportQuerySchema } from '@scanner/core/api';
import { connectModel } from '../analysis/model';
import type { Routes } from '../http/types';
import { monthlyReport } from './monthlyReport';

export const reportRoutes: Routes = (app, context) => {
  const model = connectModel(context.config.ai, app.log);

  app.get(
    '/reports/:month',
    { schema: { params: reportParamsSchema, querystring: reportQuerySchema, response: { 200: monthlyReportSchema } } },
    ({ user, params, query }) =>
      monthlyReport(context, user.id, params.month, {
        language: query.language ?? user.locale,
        model: query.askModel ? model : undefined,
      }),
  );
};
