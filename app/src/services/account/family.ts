import { NO_HEALTH_FIELDS, profileFieldsSchema, type Profile, type ProfileFields } from '@scanner/core/model';
import { chooseConsent } from '../sync/consent';
import type { Draft } from '../sync/draft';
import { applyFormEdit, sameContent, strictestOf } from '../sync/profileMerge';
import { replayConsent, replayProfiles } from '../sync/replay';
import type { AccountContext } from './context';

export type ConflictChoice = 'mine' | 'theirs' | 'both';

const confirmedProfile = (draft: Draft, id: string) => draft.state.profiles.find((profile) => profile.id === id);

export function createFamily({ replica, clock, random }: AccountContext) {
  function queueSave(draft: Draft, fields: ProfileFields, id: string, base?: Profile): Profile {
    const { healthDataGranted } = replayConsent(draft.state.consent, draft.outbox);
    const profile = {
      ...fields,
      ...(healthDataGranted ? {} : NO_HEALTH_FIELDS),
      id,
      version: base?.version ?? 0,
      updatedAt: clock.now().toISOString(),
    };
    draft.queue([{ type: 'saveProfile', profile, base }]);
    return profile;
  }

  return {
    /**
     * Adds a member, or edits one. For an edit, `opened` is the profile as it was when the form opened: only what
     * the user changed from it is applied, so whatever another device added in the meantime stays.
     */
    save: (fields: ProfileFields, opened?: Profile): Promise<Profile> =>
      replica.update((draft) => {
        const saved = profileFieldsSchema.parse(fields);
        const current = replayProfiles(draft.state.profiles, draft.outbox).find(({ id }) => id === opened?.id);
        // A member deleted while the form was open comes back as a new one, rather than lose what was typed.
        if (!opened || !current) return queueSave(draft, saved, random.id());

        const edited = applyFormEdit(current, opened, saved);
        // An edit of the two versions of a conflict, with both in view, settles it.
        const settles = draft.outbox.about({ kind: 'profile', id: current.id }).some(({ refusal }) => refusal);
        if (!settles && sameContent(edited, current)) return current;
        return queueSave(draft, edited, current.id, settles ? confirmedProfile(draft, current.id) : current);
      }),

    remove: (id: string): Promise<void> => replica.update((draft) => draft.queue([{ type: 'removeProfile', id }])),

    /** A withdrawal erases the health data on this device before it resolves. */
    setConsent: (granted: boolean): Promise<void> =>
      replica.update(async (draft) => {
        if (granted && replayConsent(draft.state.consent, draft.outbox).healthDataGranted) return;
        await chooseConsent(draft, granted, clock.now().toISOString());
      }),

    /** Settles a `profileConflict` problem. */
    resolve: (problemId: string, choice: ConflictChoice): Promise<void> =>
      replica.update((draft) => {
        const { change, refusal } = draft.outbox.find(problemId) ?? {};
        if (!refusal || change?.type !== 'saveProfile') return;
        const theirs = confirmedProfile(draft, change.profile.id);
        draft.outbox = draft.outbox.remove(problemId);
        if (!theirs || choice === 'theirs') return;
        queueSave(draft, choice === 'mine' ? change.profile : strictestOf(change.profile, theirs), theirs.id, theirs);
      }),
  };
}
