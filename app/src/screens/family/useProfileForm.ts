import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { LIMITS, NO_HEALTH_FIELDS, type ProfileFields } from '@scanner/core/model';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount, useFamily } from '../../hooks/data';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { confirmStep } from '../../services/dialogs';
import { formValuesOf, NO_HEALTH_VALUES, profileFormSchema, type ProfileForm } from './profileForm';

/** What an edit is compared with. It drops what a withdrawal erases, or an allergy entered again would be no change. */
function useOpenedProfile(profileId: string | undefined) {
  const { profiles, healthDataGranted } = useFamily();
  const [opened] = useState(() => profiles.find(({ id }) => id === profileId));
  const [erased, setErased] = useState(false);
  if (!healthDataGranted && !erased) setErased(true);
  return opened && erased ? { ...opened, ...NO_HEALTH_FIELDS } : opened;
}

export function useProfileForm(profileId: string | undefined) {
  const { t } = useTranslation(['family', 'common']);
  const navigation = useNavigation();
  const { family } = useAccount();
  const { profiles, healthDataGranted } = useFamily();
  const opened = useOpenedProfile(profileId);
  const [firstValues] = useState(() => formValuesOf(opened ?? { isSelf: profiles.length === 0 }));
  const others = profiles.filter(({ id }) => id !== opened?.id);

  const { control, handleSubmit, formState, getValues, reset } = useForm<ProfileForm, unknown, ProfileFields>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: firstValues,
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  // Consent can be withdrawn while this form is open. That is no edit of the user's, so the defaults are cleared too.
  useEffect(() => {
    if (healthDataGranted) return;
    const edited = getValues();
    reset({ ...firstValues, ...NO_HEALTH_VALUES });
    reset({ ...edited, ...NO_HEALTH_VALUES }, { keepDefaultValues: true });
  }, [healthDataGranted, firstValues, getValues, reset]);

  const { run, busy, error } = useAction(async (change: () => Promise<unknown>) => {
    await change();
    allowLeaving();
    navigation.goBack();
  });

  async function remove({ id, name }: NonNullable<typeof opened>) {
    const question = {
      title: t('profile.deleteTitle', { name }),
      message: t('profile.deleteMessage'),
      confirm: t('common:delete'),
    };
    if (await confirmStep(question)) await run(() => family.remove(id));
  }

  const isFull = others.length >= LIMITS.profiles;
  const hasErrors = Object.keys(formState.errors).length > 0;
  return {
    control,
    locked: !healthDataGranted,
    canBeSelf: !others.some(({ isSelf }) => isSelf),
    busy,
    error: error ?? (hasErrors ? t('profile.fixErrors') : isFull && !busy ? t('full') : undefined),
    save: isFull ? undefined : handleSubmit((fields) => run(() => family.save(fields, opened))),
    remove: opened && (() => remove(opened)),
  };
}
