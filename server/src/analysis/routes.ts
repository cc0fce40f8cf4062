import { analysisReplySchema, analysisRequestSchema } from '@scanner/core/api';
import { LIMITS } from '@scanner/core/model';
import { millisecondsInDay } from 'date-fns/constants';
import { createLimiter } from '../database/limiter';
import { ApiError } from '../errors';
import type { Routes } from '../http/types';
import { askForFindings } from './findings';
import { connectModel } from './model';

export const analysisRoutes: Routes = (app, { config, db }) => {
  const model = connectModel(config.ai, app.log);
  // Any 24 hours count as a day, since the server cannot know when a shopper's own day begins.
  const quota = createLimiter(db, { name: 'analyses', limit: LIMITS.freeAnalysesPerDay, windowMs: millisecondsInDay });

  app.post(
    '/analyse',
    { schema: { body: analysisRequestSchema, response: { 200: analysisReplySchema } } },
    async ({ body, user, consent }) => {
      if (!model) throw new ApiError('ai_off');

      // Taken before the call and given back after a failure, so that parallel calls cannot overrun the limit.
      const use = user.tier === 'free' ? await quota.take({ userId: user.id }) : undefined;
      if (use?.allowed === false) throw new ApiError('analysis_limit', { retryAfterMs: use.retryAfterMs });

      const members = consent.healthDataGranted ? body.members : body.members.map(({ age }) => ({ age }));
      const reply = await askForFindings(model, { ...body, members });
      if (reply) return reply;
      await use?.refund();
      throw new ApiError('ai_unavailable');
    },
  );
};
