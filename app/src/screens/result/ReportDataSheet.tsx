import { zodResolver } from '@hookform/resolvers/zod';
import { dataReportSchema } from '@scanner/core/model';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Notice, Sheet } from '../../components';
import { useAccount } from '../../hooks/data';
import { useAction } from '../../hooks/useAction';
import { confirmDiscard } from '../../services/dialogs';
import { toast } from '../../stores/toast';

const formSchema = dataReportSchema.pick({ note: true });

interface Props {
  productKey: string;
  ensureScan: () => Promise<string>;
  onClose: () => void;
}

export function ReportDataSheet({ productKey, ensureScan, onClose }: Props) {
  const { t } = useTranslation('result');
  const { scans } = useAccount();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '' },
  });

  const { run, busy, error } = useAction(async ({ note }: { note: string }) => {
    await scans.reportWrongData({ scanId: await ensureScan(), productKey, note });
    onClose();
    toast(t('report.sent'));
  });

  async function close() {
    if (!getValues('note').trim() || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('report.action')}
      onClose={close}
      footer={
        <Button kind="outline" icon="send-outline" label={t('report.send')} busy={busy} onPress={handleSubmit(run)} />
      }
    >
      <FormField autoFocus multiline control={control} name="note" label={t('report.note')} hint={t('report.hint')} />
      {error !== undefined && <Notice tone="conflict" message={error} />}
    </Sheet>
  );
}
