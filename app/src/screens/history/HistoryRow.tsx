import { assess } from '@scanner/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductRow, SwipeToDelete } from '../../components/list';
import { useFamily } from '../../hooks/data';
import { useFormats } from '../../i18n/useFormats';
import type { ScanRow } from '../../services/account';

interface Props {
  row: ScanRow;
  /** Undefined outside select mode. */
  selected: boolean | undefined;
  onOpen: (row: ScanRow) => void;
  onToggle: (scanId: string) => void;
  onMenu: (row: ScanRow) => void;
  onDelete: (rows: ScanRow[]) => unknown;
}

/** A scan with its level for today's profiles. */
export const HistoryRow = memo(function HistoryRow({ row, selected, onOpen, onToggle, onMenu, onDelete }: Props) {
  const { t } = useTranslation('result');
  const { dayAndTime } = useFormats();
  const family = useFamily();
  const { scan, product, unsent } = row;
  const assessment = assess(product, family, scan.memberIds);
  const { level, verdicts = [] } = assessment ?? {};
  // Naming the members keeps a scan that was for one parent from reading as safe for the children.
  const names = verdicts.filter((verdict) => verdict.level === level).map(({ member }) => member.name);

  return (
    <SwipeToDelete disabled={selected !== undefined} onDelete={() => onDelete([row])}>
      <ProductRow
        product={product}
        level={level}
        detail={level && t('forMembers', { names: names.join(', ') })}
        note={dayAndTime(scan.scannedAt)}
        unsent={unsent}
        selected={selected}
        onPress={() => (selected === undefined ? onOpen(row) : onToggle(scan.id))}
        onMenu={() => onMenu(row)}
      />
    </SwipeToDelete>
  );
});
