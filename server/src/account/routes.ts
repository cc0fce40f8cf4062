import { accountSchema, consentChoiceSchema, userEditSchema } from '@scanner/core/api';
import { consentSchema, userSchema } from '@scanner/core/model';
import { forgetErasedRows } from '../database/open';
import { ApiError } from '../errors';
import { NO_CONTENT, type Routes } from '../http/types';
import { applyChange } from '../sync/changes';
import { hasSeenLostChange } from '../sync/restores';
import { saveConsent } from './consent';
import { accountExportSchema, exportAccount } from './exportAccount';
import { deleteUser, readUser, toConsent, toUser } from './users';

export const accountRoutes: Routes = (app, context) => {
  const { db, config } = context;

  app.get('/me', { schema: { response: { 200: accountSchema } } }, async (request) => {
    if (await hasSeenLostChange(db, request.user.id, request)) throw new ApiError('server_restored');
    const row = await readUser(db, request.user.id);
    const lastChangeId = row.last_change_id ?? undefined;
    return { user: toUser(row), consent: toConsent(row), revision: row.revision, lastChangeId };
  });

  app.patch('/me', { schema: { body: userEditSchema, response: { 200: userSchema } } }, async (request) => {
    await applyChange(context, request, async (write) => {
      await write.db.updateTable('users').set({ locale: request.body.locale }).where('id', '=', write.userId).execute();
    });
    return toUser(await readUser(db, request.user.id));
  });

  app.delete('/me', { schema: { response: NO_CONTENT } }, async ({ user }, reply) => {
    await deleteUser(db, user);
    await forgetErasedRows(db, config);
    reply.code(204);
  });

  app.get('/me/export', { schema: { response: { 200: accountExportSchema } } }, ({ user }) =>
    exportAccount(context, user.id),
  );

  app.put('/consent', { schema: { body: consentChoiceSchema, response: { 200: consentSchema } } }, async (request) => {
    const { healthDataGranted, at = new Date().toISOString() } = request.body;
    const isWithdrawal = !healthDataGranted;
    await applyChange(context, request, (write) => saveConsent(write, healthDataGranted, at), { isWithdrawal });
    if (isWithdrawal) await forgetErasedRows(db, config);
    return toConsent(await readUser(db, request.user.id));
  });
};
