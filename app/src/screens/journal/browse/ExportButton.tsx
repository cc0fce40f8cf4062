import { csvHeading, csvLine, type CsvWording } from '@scanner/core/journal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { MenuSheet } from '../../../components/list';
import { useAccount, useCatchingUp, useFamily } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';
import { useFormats } from '../../../i18n/useFormats';
import { useProductName } from '../../../i18n/useProductName';
import { shareFile } from '../../../services/sharing/shareFile';
import { mapInSlices } from '../../../services/slices';
import { orToast } from '../../../stores/orToast';
import { dismissToast, toast } from '../../../stores/toast';

/** Shares the month on the screen, or every month, as a CSV file. */
export function ExportButton({ month, months }: { month: string; months: readonly string[] }) {
  const { t } = useTranslation(['journal', 'common']);
  const { journal } = useAccount();
  const family = useFamily();
  const formats = useFormats();
  const catchingUp = useCatchingUp();
  const [choosing, setChoosing] = useState(false);
  const wording: CsvWording = {
    column: (column) => t(`export.column.${column}`),
    level: (level) => t(`common:level.${level}`),
    category: (category) => t(`common:category.${category}`),
    product: useProductName(),
  };

  async function share(name: string, chosenMonths: readonly string[]) {
    toast(t('export.preparing'));
    let text = csvHeading(wording);
    for (const chosen of chosenMonths) {
      text += (await mapInSlices(await journal.inMonth(chosen), (entry) => csvLine(entry, family, wording))).join('');
    }
    dismissToast();
    await shareFile({ name, mimeType: 'text/csv', text });
  }
  const { run, busy } = useAction((name: string, chosenMonths: readonly string[]) =>
    orToast(share(name, chosenMonths)),
  );

  return (
    <>
      {/* A journal that is still arriving would give a file with entries missing. */}
      <IconButton
        icon="share-outline"
        label={t('export.title')}
        disabled={busy || catchingUp}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <MenuSheet
          title={t('export.title')}
          onClose={() => setChoosing(false)}
          items={[
            months.includes(month) && {
              icon: 'calendar-outline',
              title: formats.month(month),
              onPress: () => run(`journal-${month}.csv`, [month]),
            },
            { icon: 'albums-outline', title: t('export.everything'), onPress: () => run('journal.csv', months) },
          ]}
        />
      )}
    </>
  );
}
