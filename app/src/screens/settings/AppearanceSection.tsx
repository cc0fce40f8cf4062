import { LANGUAGES } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components';
import { usePreferences } from '../../stores/preferences';
import { ChoiceRow } from './ChoiceRow';

export function AppearanceSection() {
  const { t } = useTranslation('settings');
  const { language, theme } = usePreferences();
  return (
    <Section title={t('appearance')}>
      <ChoiceRow
        icon="language-outline"
        title={t('language.title')}
        choices={['system', ...LANGUAGES]}
        labelOf={(choice) => t(`language.${choice}`)}
        value={language}
        onChange={(choice) => usePreferences.setState({ language: choice })}
      />
      <ChoiceRow
        icon="contrast-outline"
        title={t('theme.title')}
        choices={['system', 'dark', 'light']}
        labelOf={(choice) => t(`theme.${choice}`)}
        value={theme}
        onChange={(choice) => usePreferences.setState({ theme: choice })}
      />
    </Section>
  );
}
