import { conflictsOf, memberIdsOf, namesOf } from '@scanner/core/journal';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Inline, LevelRing, Notice, ProductSummary, Sheet, Text } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useReasonLines } from '../../i18n/useReasonLines';
import type { Item } from './items';
import type { Trip } from './useTrip';

interface Props {
  item: Item;
  trip: Trip;
  /** Closing the sheet settles nothing. */
  onPostpone: () => void;
}

export function ConflictSheet({ item, trip, onPostpone }: Props) {
  const { t } = useTranslation(['trip', 'common']);
  const { headlines } = useReasonLines();
  const { run, error } = useAction((choice: () => Promise<unknown>) => choice());
  const conflicts = conflictsOf(item.assessment);
  const others = item.assessment?.verdicts.filter((verdict) => !conflicts.includes(verdict)) ?? [];

  useEffect(() => void notificationAsync(NotificationFeedbackType.Error), []);

  return (
    <Sheet
      title={t('conflict.title', { names: namesOf(conflicts) })}
      onClose={onPostpone}
      footer={
        <>
          {error !== undefined && <Notice tone="conflict" message={error} />}
          <Button
            kind="outline"
            icon="return-up-back"
            label={t('conflict.leave')}
            onPress={() => run(() => trip.remove(item))}
          />
          {others.length > 0 && (
            <Button
              kind="outline"
              label={t('conflict.keepForOthers', { count: others.length, name: others[0]?.member.name })}
              onPress={() => run(() => trip.keeper.setMembers(item.productKey, memberIdsOf(others)))}
            />
          )}
          <Button
            kind="danger"
            label={t(others.length > 0 ? 'conflict.keepForAll' : 'conflict.keepAnyway')}
            onPress={() => trip.accept(item)}
          />
        </>
      }
    >
      <ProductSummary product={item.product} />
      <Card tone="conflict" role="alert">
        {conflicts.map((verdict) => (
          <Inline key={verdict.member.id} gap={12}>
            <LevelRing level="conflict" />
            <Column grow gap={0}>
              <Text variant="heading">{verdict.member.name}</Text>
              <Text color="conflict">{headlines(verdict).join('\n')}</Text>
            </Column>
          </Inline>
        ))}
      </Card>
      {others.length > 0 && (
        <Text variant="small" color="muted">
          {others.map(({ member, level }) => `${member.name}: ${t(`common:level.${level}`)}`).join(' · ')}
        </Text>
      )}
    </Sheet>
  );
}
