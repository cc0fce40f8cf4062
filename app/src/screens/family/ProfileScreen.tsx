import { useTranslation } from 'react-i18next';
import { Button, FormField, Notice, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { BirthYearField } from './BirthYearField';
import { FormToggle } from './FormToggle';
import { HealthFields } from './HealthFields';
import { useProfileForm } from './useProfileForm';

export function ProfileScreen({ navigation, route }: ScreenProps<'Profile'>) {
  const { t } = useTranslation(['family', 'common']);
  const { control, locked, canBeSelf, busy, error, save, remove } = useProfileForm(route.params.profileId);
  return (
    <Screen
      title={t(remove ? 'profile.editTitle' : 'profile.newTitle')}
      onBack={() => navigation.goBack()}
      footer={
        <>
          {error !== undefined && <Notice tone="conflict" message={error} />}
          <Button label={t('common:save')} busy={busy} disabled={!save} onPress={() => save?.()} />
        </>
      }
    >
      <FormField control={control} name="name" label={t('profile.name')} autoCapitalize="words" autoComplete="off" />
      <BirthYearField control={control} />
      {canBeSelf && <FormToggle control={control} name="isSelf" title={t('profile.isSelf')} />}
      <HealthFields control={control} locked={locked} />
      {remove && <Button kind="danger" icon="trash-outline" label={t('profile.delete')} onPress={remove} />}
    </Screen>
  );
}
