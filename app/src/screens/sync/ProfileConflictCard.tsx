import { isAllergen, isCondition, type Profile } from '@scanner/core/model';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section, Text } from '../../components';
import type { ConflictChoice } from '../../services/account';

interface Props {
  mine: Profile;
  theirs: Profile;
  onChoose: (choice: ConflictChoice) => unknown;
}

export function ProfileConflictCard({ mine, theirs, onChoose }: Props) {
  const { t } = useTranslation('sync');
  return (
    <Card tone="caution" title={t('conflict.title', { name: mine.name })}>
      <Text color="muted">{t('conflict.body')}</Text>
      <Version title={t('conflict.mine')} profile={mine} />
      <Version title={t('conflict.theirs')} profile={theirs} />
      <Button label={t('conflict.keepBoth')} onPress={() => onChoose('both')} />
      <Button kind="outline" label={t('conflict.keepMine')} onPress={() => onChoose('mine')} />
      <Button kind="outline" label={t('conflict.keepTheirs')} onPress={() => onChoose('theirs')} />
    </Card>
  );
}

function Version({ title, profile }: { title: string; profile: Profile }) {
  const { t } = useTranslation(['family', 'rules', 'sync']);
  const list = (label: string, terms: string[]) => `${label}: ${terms.join(', ') || t('sync:conflict.none')}`;
  const lines = [
    `${profile.name}, ${profile.birthYear}`,
    list(
      t('profile.allergies'),
      profile.allergies.map((term) => (isAllergen(term) ? t(`rules:allergen.${term}`) : term)),
    ),
    list(
      t('profile.conditions'),
      profile.conditions.map((term) => (isCondition(term) ? t(`rules:condition.${term}`) : term)),
    ),
    list(t('profile.avoid'), profile.avoidTerms),
    profile.pregnant && t('profile.pregnant'),
    profile.breastfeeding && t('profile.breastfeeding'),
  ];
  return (
    <Section title={title}>
      <Text>{lines.filter(Boolean).join('\n')}</Text>
    </Section>
  );
}
