import { worstFirst, type KnownProduct } from '@scanner/core/model';
import type { Assessment } from '@scanner/core/verdict';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Inline, LevelTag, Notice, Text } from '../../../components';
import { wordError } from '../../../i18n/failureWording';
import { AiFootnote, AiHeading, AiProgress } from './AiMarks';
import { findingsToShow, type SharedFinding } from './memberAnalyses';
import { useAnalysis, type AnalysisState } from './useAnalysis';

/** What the AI adds to the rules' result, which never waits for it. */
export function AiCard({ product, assessment }: { product: KnownProduct; assessment: Assessment }) {
  const { t } = useTranslation('report');
  const state = useAnalysis(product, assessment);
  const findings = findingsToShow(assessment.verdicts).sort(worstFirst);

  return (
    <Card testID="ai-card" aria-live="polite">
      <AiHeading title={t('ai.title')} />
      <Status state={state} />
      {findings.map((finding, index) => (
        <Finding key={index} finding={finding} />
      ))}
      {state.status === 'done' && findings.length === 0 && <Text>{t('ai.nothingMore')}</Text>}
      {(state.status === 'done' || findings.length > 0) && <AiFootnote warning={t('ai.warning')} />}
    </Card>
  );
}

function Status({ state }: { state: AnalysisState }) {
  const { t } = useTranslation(['report', 'common']);
  switch (state.status) {
    case 'done':
      return null;
    case 'asking':
      return <AiProgress label={t('ai.asking')} />;
    case 'offline':
      return <Notice icon="cloud-offline-outline" message={t('common:needsConnection')} />;
    case 'off':
      return <Text color="muted">{t('common:failure.ai_off')}</Text>;
    case 'limit':
      return <Text color="muted">{t('common:failure.analysis_limit')}</Text>;
    case 'noIngredients':
      return <Text color="muted">{t('ai.noIngredients')}</Text>;
    case 'failed':
      return (
        <>
          <Text color="muted">{wordError(state.error)}</Text>
          <Button kind="outline" icon="refresh" label={t('common:retry')} onPress={state.retry} />
        </>
      );
  }
}

function Finding({ finding: { ingredient, level, explanation, names } }: { finding: SharedFinding }) {
  const { t } = useTranslation('report');
  return (
    <Column gap={2}>
      <Inline wrap style={styles.title}>
        <Text variant="label" style={styles.ingredient}>
          {ingredient}
        </Text>
        {/* Only the rules may call anything Suitable. */}
        {level !== 'suitable' && <LevelTag level={level} />}
      </Inline>
      <Text variant="small" color="muted">
        {t('ai.forMembers', { names: names.join(', ') })}
      </Text>
      <Text>{explanation}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { justifyContent: 'space-between' }, ingredient: { flexShrink: 1 } });
