import type { ReactNode } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet } from '../../../components';
import { confirmDiscard } from '../../../services/dialogs';
import { stopEditing } from './editing';

interface Props {
  title: string;
  formState: Pick<FormState<FieldValues>, 'isDirty' | 'errors'>;
  busy: boolean;
  error?: string;
  onSave: () => unknown;
  children: ReactNode;
}

/** The frame of an edit: it asks before typed text is lost, and says beside Save why a save did not happen. */
export function EditSheet({ title, formState: { isDirty, errors }, busy, error, onSave, children }: Props) {
  const { t } = useTranslation(['journal', 'common']);
  const problem = Object.keys(errors).length > 0 ? t('edit.fixErrors') : error;

  async function close() {
    if (!isDirty || (await confirmDiscard())) stopEditing();
  }

  return (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <>
          {problem !== undefined && <Notice tone="conflict" message={problem} />}
          <Button label={t('common:save')} busy={busy} onPress={onSave} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
