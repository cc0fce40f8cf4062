import { zodResolver } from '@hookform/resolvers/zod';
import { photographedLabelSchema, type PhotographedLabel } from '@scanner/core/model';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { CONFIDENT, type Reading } from '../../services/textReader';

export type LabelFields = Omit<PhotographedLabel, 'takenAt'>;

const resolver = zodResolver(photographedLabelSchema.omit({ takenAt: true }));

/** `unclear` holds the user back until they edit the text or confirm it. */
type Clarity = 'clear' | 'unclear' | 'confirmed' | 'edited';

/** The text under review, and the photos that it came from. */
export function useLabelDraft(initial: LabelFields) {
  const form = useForm({ resolver, defaultValues: initial });
  const [photos, setPhotos] = useState<string[]>([]);
  const [clarity, setClarity] = useState<Clarity>('clear');

  function addReading(uri: string, { text, confidence }: Reading) {
    const joined = [form.getValues('text').trim(), text].filter(Boolean).join('\n');
    form.setValue('text', joined, { shouldDirty: true, shouldValidate: true });
    setPhotos((earlier) => [...earlier, uri]);
    if (confidence < CONFIDENT) setClarity('unclear');
  }

  /** Starts again with no text and no photos. */
  function clear() {
    form.setValue('text', '', { shouldDirty: true });
    setPhotos([]);
    setClarity('clear');
  }

  return {
    form,
    photos,
    clarity,
    addReading,
    clear,
    noteEdit: () => setClarity((now) => (now === 'unclear' ? 'edited' : now)),
    confirm: (matches: boolean) => setClarity(matches ? 'confirmed' : 'unclear'),
  };
}

export type LabelDraft = ReturnType<typeof useLabelDraft>;
