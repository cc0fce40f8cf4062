import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, CategoryPicker, FormField, Inline, Section } from '../../components';
import { confirmStep } from '../../services/dialogs';
import type { PhotoSource } from '../../services/photos';
import { LabelPhotos } from './LabelPhotos';
import type { LabelDraft } from './useLabelDraft';

interface Props {
  draft: LabelDraft;
  /** False where the database's record already says what the product is. */
  asksCategory: boolean;
  asksName: boolean;
  onAddPhoto: (source: PhotoSource) => void;
  onStartAgain: () => void;
}

export function LabelReview({ draft, asksCategory, asksName, onAddPhoto, onStartAgain }: Props) {
  const { t } = useTranslation('label');
  const { control } = draft.form;

  async function startAgain() {
    if (await confirmStep({ title: t('again.title'), message: t('again.message'), confirm: t('again.confirm') })) {
      onStartAgain();
    }
  }

  return (
    <>
      {asksCategory && (
        <Section title={t('kind')}>
          <Controller
            control={control}
            name="category"
            render={({ field }) => <CategoryPicker value={field.value} onChange={field.onChange} />}
          />
        </Section>
      )}
      {draft.photos.length > 0 && <LabelPhotos uris={draft.photos} />}
      <FormField
        control={control}
        name="text"
        label={t('text')}
        hint={t('textHint')}
        placeholder={t('textPlaceholder')}
        onChange={draft.noteEdit}
        multiline
        // The keyboard would "correct" an ingredient that it does not know.
        autoCorrect={false}
        style={styles.text}
      />
      {asksName && <FormField control={control} name="name" label={t('name')} hint={t('nameHint')} />}
      <Section title={t('addPhoto')}>
        <Inline wrap>
          <Button
            kind="outline"
            icon="camera-outline"
            label={t('takePhoto')}
            onPress={() => onAddPhoto('camera')}
            style={styles.half}
          />
          <Button
            kind="outline"
            icon="images-outline"
            label={t('choosePhoto')}
            onPress={() => onAddPhoto('library')}
            style={styles.half}
          />
        </Inline>
        <Button kind="plain" label={t('again.confirm')} onPress={startAgain} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 260 },
  half: { flexGrow: 1, paddingHorizontal: 12 },
});
