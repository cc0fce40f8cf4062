import { categoryOf, type Category, type KnownProduct } from '@scanner/core/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, ToggleRow } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { LabelReview } from './LabelReview';
import { PhotoProblemNotice } from './PhotoProblemNotice';
import { PhotoTips } from './PhotoTips';
import { ReadingProgress } from './ReadingProgress';
import { useLabelDraft, type LabelFields } from './useLabelDraft';
import { usePhotoReading } from './usePhotoReading';

interface Props {
  product: KnownProduct;
  /** The Scan tab's choice, for a product that has no category yet. */
  category: Category;
  onSave: (fields: LabelFields, allowLeaving: () => void) => Promise<void>;
  onBack: () => void;
}

/** The three steps: get a photo, wait while it is read, review the text. */
export function LabelEditor({ product, category, onSave, onBack }: Props) {
  const { t } = useTranslation(['label', 'common']);
  const { record, label } = product;
  // Saving replaces the earlier text, so it starts in the field: no warning goes unless the user removes it.
  const draft = useLabelDraft({
    text: label?.text ?? '',
    name: label?.name ?? '',
    category: categoryOf(product) ?? category,
  });
  const [typing, setTyping] = useState(label !== undefined);
  const photo = usePhotoReading(draft.addReading);
  const { dirtyFields } = draft.form.formState;
  const allowLeaving = useLeaveGuard(Boolean(dirtyFields.text || dirtyFields.name));
  const save = useAction((fields: LabelFields) => onSave(fields, allowLeaving));

  if (photo.state.kind === 'reading') {
    return (
      <Screen title={t('common:photographIngredients')} onBack={onBack}>
        <ReadingProgress uri={photo.state.uri} share={photo.state.share} onCancel={photo.cancel} />
      </Screen>
    );
  }

  const problem = photo.state.problem && <PhotoProblemNotice problem={photo.state.problem} />;

  if (!typing && draft.photos.length === 0) {
    const footer = (
      <>
        <Button icon="camera-outline" label={t('takePhoto')} onPress={() => photo.start('camera')} />
        <Button kind="outline" icon="images-outline" label={t('choosePhoto')} onPress={() => photo.start('library')} />
        <Button kind="plain" label={t('typeInstead')} onPress={startTyping} />
      </>
    );
    return (
      <Screen title={t('common:photographIngredients')} onBack={onBack} footer={footer}>
        {problem}
        <PhotoTips />
      </Screen>
    );
  }

  function startTyping() {
    photo.cancel();
    setTyping(true);
  }

  function startAgain() {
    photo.cancel();
    draft.clear();
    setTyping(false);
  }

  const { clarity } = draft;
  const footer = (
    <>
      {problem}
      {save.error !== undefined && <Notice tone="conflict" message={save.error} />}
      {(clarity === 'unclear' || clarity === 'confirmed') && (
        <ToggleRow title={t('confirmText')} value={clarity === 'confirmed'} onChange={draft.confirm} />
      )}
      <Button
        label={t('check')}
        disabled={clarity === 'unclear'}
        busy={save.busy}
        onPress={draft.form.handleSubmit((fields) => save.run(fields))}
      />
    </>
  );
  return (
    <Screen title={t('reviewTitle')} onBack={onBack} footer={footer}>
      {clarity !== 'clear' && <Notice tone="caution" icon="warning-outline" message={t('unclear')} />}
      <LabelReview
        draft={draft}
        asksCategory={!record}
        asksName={!record?.name}
        onAddPhoto={(source) => void photo.start(source)}
        onStartAgain={startAgain}
      />
    </Screen>
  );
}
