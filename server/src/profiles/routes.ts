import { idParamsSchema, profileListSchema, profileWriteSchema } from '@scanner/core/api';
import { profileSchema } from '@scanner/core/model';
import { eraseMemberHealthData } from '../account/healthData';
import { NO_CONTENT, type Routes } from '../http/types';
import { applyChange, newRecordId } from '../sync/changes';
import { deleteRecord } from '../sync/records';
import { listProfiles, readProfile, saveProfile } from './queries';

export const profileRoutes: Routes = (app, context) => {
  app.get('/profiles', { schema: { response: { 200: profileListSchema } } }, async ({ user }) => ({
    profiles: await listProfiles(context, user.id),
  }));

  app.put('/profiles', { schema: { body: profileWriteSchema, response: { 200: profileSchema } } }, async (request) => {
    const id = request.body.id ?? newRecordId(request);
    await applyChange(context, request, (write) => saveProfile(write, { ...request.body, id }));
    return readProfile(context, request.user.id, id);
  });

  app.delete('/profiles/:id', { schema: { params: idParamsSchema, response: NO_CONTENT } }, async (request, reply) => {
    await applyChange(context, request, async (write) => {
      await deleteRecord(write, 'profiles', request.params.id);
      await eraseMemberHealthData(write, request.params.id);
    });
    reply.code(204);
  });
};
