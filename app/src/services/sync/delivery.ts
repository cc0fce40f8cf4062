// The request that carries each kind of change, and what the server's answer confirms.
import { NEVER_WITHDRAWN, SYNC_HEADERS } from '@scanner/core/api';
import {
  consentAfter,
  consentSchema,
  dataReportSchema,
  productNotesSchema,
  profileSchema,
  purchaseSchema,
  scanSchema,
  userSchema,
  type Profile,
} from '@scanner/core/model';
import type { Api, ApiRequest, ApiResult } from '../api';
import { subjectOf, type Change, type QueuedChange } from './changes';
import { admitProfile, confirmNotes, confirmPurchase, learnConsent } from './consent';
import type { Draft } from './draft';
import { sameContent } from './profileMerge';
import type { AccountState } from './state';

export type Confirmation = (draft: Draft) => void | Promise<void>;

export function confirmProfile(draft: Draft, reply: Profile): void {
  const profile = admitProfile(draft, reply);
  const family = new Map(draft.state.profiles.map((held) => [held.id, held])).set(profile.id, profile);
  draft.set({ profiles: [...family.values()] });
}

/** Notes that the server no longer has the record that a change is about. */
export function confirmGone(draft: Draft, change: Change): void {
  const { kind, id } = subjectOf(change);
  if (kind === 'profile') draft.set({ profiles: draft.state.profiles.filter((profile) => profile.id !== id) });
  if (kind === 'scan' || kind === 'purchase') draft.confirmed[kind].set(id, null);
}

/** An edit made on the content that the server has is an edit of the server's version, whatever its number. */
function versionFor(base: Profile | undefined, { profiles }: AccountState): number {
  if (!base) return 0;
  const confirmed = profiles.find(({ id }) => id === base.id);
  return confirmed && sameContent(confirmed, base) ? confirmed.version : base.version;
}

export function deliver(api: Api, { id, change }: QueuedChange, state: AccountState): Promise<ApiResult<Confirmation>> {
  const headers = {
    [SYNC_HEADERS.change]: id,
    [SYNC_HEADERS.withdrawal]: state.consent.withdrawnAt ?? NEVER_WITHDRAWN,
  };

  async function send<Reply>(
    request: ApiRequest<Reply>,
    confirm: (draft: Draft, reply: Reply) => unknown,
  ): Promise<ApiResult<Confirmation>> {
    const result = await api.request({ ...request, headers });
    return result.ok ? { ok: true, value: async (draft) => void (await confirm(draft, result.value)) } : result;
  }
  const remove = (path: string) => send({ method: 'DELETE', path }, (draft) => confirmGone(draft, change));

  switch (change.type) {
    case 'setLocale':
      return send({ method: 'PATCH', path: '/me', body: { locale: change.locale }, reply: userSchema }, (draft, user) =>
        draft.set({ user }),
      );
    case 'setConsent': {
      const body = { healthDataGranted: change.granted, at: change.at };
      return send({ method: 'PUT', path: '/consent', body, reply: consentSchema }, (draft, consent) => {
        // Our own choice has done its erasing. Only what differs from it is news.
        draft.set({ consent: consentAfter(draft.state.consent, change.granted, change.at) });
        return learnConsent(draft, consent);
      });
    }
    case 'saveProfile': {
      const body = { ...change.profile, version: versionFor(change.base, state) };
      return send({ method: 'PUT', path: '/profiles', body, reply: profileSchema }, confirmProfile);
    }
    case 'removeProfile':
      return remove(`/profiles/${change.id}`);
    case 'addScan':
      return send({ method: 'POST', path: '/scans', body: change.scan, reply: scanSchema }, (draft, scan) =>
        draft.confirmed.scan.set(scan.id, scan),
      );
    case 'removeScan':
      return remove(`/scans/${change.id}`);
    case 'saveNotes': {
      const { productKey, ...body } = change.notes;
      const path = `/product-notes/${productKey}`;
      return send({ method: 'PATCH', path, body, reply: productNotesSchema }, confirmNotes);
    }
    case 'addPurchase':
      return send({ method: 'POST', path: '/journal', body: change.purchase, reply: purchaseSchema }, confirmPurchase);
    case 'editPurchase': {
      const path = `/journal/${change.id}`;
      return send({ method: 'PATCH', path, body: change.edit, reply: purchaseSchema }, confirmPurchase);
    }
    case 'removePurchase':
      return remove(`/journal/${change.id}`);
    case 'reportData':
      return send({ method: 'POST', path: '/data-reports', body: change.report, reply: dataReportSchema }, () => {});
  }
}
