import { analysisReplySchema } from '@scanner/core/api';
import {
  categoryOf,
  currentAnalysis,
  ingredientsOf,
  textFingerprint,
  type Consent,
  type KnownProduct,
  type Language,
} from '@scanner/core/model';
import type { Account } from '../../../services/account';
import { valueOrThrow } from '../../../services/api';
import type { MemberToAnalyse } from './memberAnalyses';

export interface Question {
  product: KnownProduct;
  members: MemberToAnalyse[];
  /** The consent under which the members' flags were gathered. */
  consent: Consent;
  language: Language;
}

/** Asks the AI, and stores its findings beside those for the rest of the family. Rejects if that fails. */
export async function analyse(account: Account, { product, members, consent, language }: Question): Promise<void> {
  const { api, products, snapshot, sync } = account;
  // Until the server has heard of a new consent, it would drop the health flags without a word.
  if (sync.unsentChanges().some(({ type }) => type === 'setConsent')) valueOrThrow(await sync.now());
  if (snapshot.getState().consent !== consent) return;

  const body = {
    ingredients: ingredientsOf(product),
    category: categoryOf(product),
    language,
    members: members.map(({ flags }) => flags),
  };
  const reply = valueOrThrow(await api.request({ method: 'POST', path: '/analyse', body, reply: analysisReplySchema }));

  const latest = await products.get(product.productKey);
  if (textFingerprint(latest) !== textFingerprint(product)) return;

  const answered = members.map(({ flags, ...member }, index) => ({
    ...member,
    findings: reply.members[index]?.findings ?? [],
  }));
  const known = new Map([...(currentAnalysis(latest)?.members ?? []), ...answered].map((m) => [m.profileId, m]));
  const analysis = {
    textFingerprint: textFingerprint(product),
    members: snapshot.getState().family.profiles.flatMap(({ id }) => known.get(id) ?? []),
    analysedAt: new Date().toISOString(),
  };
  await products.saveAnalysis(product.productKey, analysis, consent);
}
