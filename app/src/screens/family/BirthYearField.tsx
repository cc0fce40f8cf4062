import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CalendarButton, FormField } from '../../components';
import type { ProfileControl } from './profileForm';

export function BirthYearField({ control }: { control: ProfileControl }) {
  const { t } = useTranslation('family');
  const { value, onChange } = useController({ control, name: 'birthYear' }).field;
  const shownDay = /^(19|20)\d\d$/.test(value) ? new Date(Number(value), 0, 1) : new Date();
  return (
    <FormField
      control={control}
      name="birthYear"
      label={t('profile.birthYear')}
      hint={t('profile.birthYearHint')}
      inputMode="numeric"
      trailing={
        <CalendarButton
          yearsFirst
          label={t('profile.pickYear')}
          value={shownDay}
          onChange={(day) => onChange(String(day.getFullYear()))}
        />
      }
    />
  );
}
