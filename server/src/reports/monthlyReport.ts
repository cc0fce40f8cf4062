import { isDeepStrictEqual } from 'node:util';
import type { Advice, MonthlyReport } from '@scanner/core/api';
import type { Language } from '@scanner/core/model';
import { summariseMonth, tipsFor } from '@scanner/core/report';
import { readUser } from '../account/users';
import type { Model } from '../analysis/model';
import type { Storage } from '../context';
import { listPurchases } from '../journal/queries';
import { loadKnownProducts } from '../productNotes/knownProducts';
import { loadFamily } from '../profiles/queries';
import { askForAdvice } from './advice';
import { deleteReport, findReport, openReport, saveAdvice, saveFigures, type ReportRow } from './queries';

interface AdviceOptions {
  language: Language;
  /** Asked only if the stored report has no advice in that language. */
  model: Model | undefined;
}

async function workOutFigures(storage: Storage, userId: string, month: string) {
  const purchases = await listPurchases(storage, userId, month);
  const productKeys = purchases.map(({ productKey }) => productKey);
  const products = await loadKnownProducts(storage, userId, productKeys);
  return summariseMonth({ month, purchases, products }, await loadFamily(storage, userId));
}

async function adviceFor(storage: Storage, row: ReportRow, { language, model }: AdviceOptions): Promise<Advice> {
  const { figures, advice } = openReport(storage, row);
  const stored = advice[language];
  if (stored) return { source: 'ai', text: stored };

  const text = model && (await askForAdvice(model, figures, language));
  if (!text) return { source: 'figures', tips: tipsFor(figures) };
  await saveAdvice(storage, row, language, text);
  return { source: 'ai', text };
}

/** The figures are worked out afresh each time, so they follow every edit. The model's advice lasts while they do. */
export async function monthlyReport(
  storage: Storage,
  userId: string,
  month: string,
  options: AdviceOptions,
): Promise<MonthlyReport> {
  const account = await readUser(storage.db, userId);
  const figures = await workOutFigures(storage, userId, month);
  const held = await findReport(storage, userId, month);
  if (figures.status !== 'ready') {
    if (held) await deleteReport(storage, userId, month);
    return figures;
  }

  const isCurrent = held && isDeepStrictEqual(openReport(storage, held).figures, figures);
  const row = isCurrent ? held : await saveFigures(storage, account, figures);
  return { ...figures, advice: await adviceFor(storage, row, options) };
}
