import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Column, Icon, Inline, Tag, Text, useInk } from '../../../components';
import { useSession } from '../../../stores/session';

/** Heads whatever a model wrote, and says so when there is only a stand-in behind it. */
export function AiHeading({ title }: { title: string }) {
  const { t } = useTranslation('report');
  const isStandIn = useSession(({ serverInfo }) => serverInfo?.ai === 'stand-in');
  return (
    <Inline gap={8}>
      <Icon name="sparkles" size={18} color="muted" />
      <Column grow>
        <Text variant="heading" role="heading">
          {title}
        </Text>
      </Column>
      {isStandIn && <Tag label={t('ai.standIn')} />}
    </Inline>
  );
}

export function AiProgress({ label }: { label: string }) {
  return (
    <Inline>
      <ActivityIndicator color={useInk('muted')} aria-hidden />
      <Column grow>
        <Text color="muted">{label}</Text>
      </Column>
    </Inline>
  );
}

/** Closes whatever a model wrote. */
export function AiFootnote({ warning }: { warning: string }) {
  const { t } = useTranslation('report');
  const isStandIn = useSession(({ serverInfo }) => serverInfo?.ai === 'stand-in');
  return (
    <Text variant="small" color="muted">
      {isStandIn ? t('ai.standInNote') : warning}
    </Text>
  );
}
