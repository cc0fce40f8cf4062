import { parseBarcode } from '@scanner/core/barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface Props {
  onCode: (productKey: string) => void;
  onClose: () => void;
}

export function TypedCodeSheet({ onCode, onClose }: Props) {
  const { t } = useTranslation('scan');
  const [text, setText] = useState('');
  const [refusedText, setRefusedText] = useState<string>();

  function submit() {
    const barcode = parseBarcode(text);
    if (barcode.kind === 'invalid') return setRefusedText(text);
    onClose();
    onCode(barcode.key);
  }

  return (
    <Sheet
      title={t('typeCode')}
      onClose={onClose}
      footer={<Button label={t('lookUp')} icon="search" onPress={submit} />}
    >
      <TextField
        autoFocus
        label={t('barcode')}
        hint={t('barcodeHint')}
        error={text === refusedText ? 'barcode_format' : undefined}
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
