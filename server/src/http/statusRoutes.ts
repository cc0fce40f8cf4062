import { serverInfoSchema, type ServerInfo } from '@scanner/core/api';
import { sql } from 'kysely';
import { z } from 'zod';
import { codeDeliveryOf } from '../auth/codeDelivery';
import type { Config } from '../config';
import type { Routes } from './types';

function aiStatus({ ai }: Config): ServerInfo['ai'] {
  if (ai.standIn) return 'stand-in';
  return ai.baseUrl ? 'real' : 'off';
}

export const statusRoutes: Routes = (app, { config, db }) => {
  app.get('/health', { schema: { response: { 200: z.object({ status: z.literal('ok') }) } } }, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const };
  });

  const info: ServerInfo = {
    mode: config.mode,
    codeDelivery: codeDeliveryOf(config),
    foodDatabase: config.foodDatabase.standIn ? 'stand-in' : 'real',
    ai: aiStatus(config),
    store: config.mode === 'production' ? 'none' : 'sandbox',
    throwAwayData: config.throwAwayData,
  };
  app.get('/server-info', { schema: { response: { 200: serverInfoSchema } } }, () => info);
};
