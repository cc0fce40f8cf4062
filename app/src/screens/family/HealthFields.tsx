import { useNavigation } from '@react-navigation/native';
import { ALLERGENS, CONDITIONS } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Section } from '../../components';
import { FormToggle } from './FormToggle';
import type { ProfileControl } from './profileForm';
import { TermsField } from './TermsField';

/** The part of a profile that needs consent. */
export function HealthFields({ control, locked }: { control: ProfileControl; locked: boolean }) {
  const { t } = useTranslation(['family', 'rules']);
  const navigation = useNavigation();
  return (
    <>
      {locked && (
        <Notice tone="caution" icon="lock-closed-outline" message={t('profile.locked')}>
          <Button
            kind="outline"
            label={t('profile.giveConsent')}
            onPress={() => navigation.navigate('ConsentReview')}
          />
        </Notice>
      )}
      <TermsField
        control={control}
        name="allergies"
        locked={locked}
        title={t('profile.allergies')}
        offered={Object.fromEntries(ALLERGENS.map((allergen) => [allergen, t(`rules:allergen.${allergen}`)]))}
        inputLabel={t('profile.otherAllergy')}
        example={t('profile.otherAllergyExample')}
      />
      <TermsField
        control={control}
        name="conditions"
        locked={locked}
        title={t('profile.conditions')}
        offered={Object.fromEntries(CONDITIONS.map((condition) => [condition, t(`rules:condition.${condition}`)]))}
        inputLabel={t('profile.otherCondition')}
        example={t('profile.otherConditionExample')}
      />
      <Section title={t('profile.pregnancy')}>
        <FormToggle control={control} name="pregnant" title={t('profile.pregnant')} disabled={locked} />
        <FormToggle control={control} name="breastfeeding" title={t('profile.breastfeeding')} disabled={locked} />
      </Section>
      <TermsField
        control={control}
        name="avoidTerms"
        locked={locked}
        title={t('profile.avoid')}
        inputLabel={t('profile.avoidTerm')}
        example={t('profile.avoidExample')}
      />
    </>
  );
}
