import { conflictsOf } from '@scanner/core/journal';
import type { KnownProduct, PurchaseFields } from '@scanner/core/model';
import { assess } from '@scanner/core/verdict';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, FieldError, Inline, LevelTag, MemberPicker, Text } from '../../../components';
import { useFamily } from '../../../hooks/data';
import { ConflictLines } from '../ConflictLines';
import type { PurchaseForm } from '../form';

interface Props {
  control: Control<PurchaseForm, unknown, PurchaseFields>;
  product: KnownProduct | undefined;
}

/** Who a purchase is for, and the level that this gives it. */
export function MembersField({ control, product }: Props) {
  const { t } = useTranslation('journal');
  const family = useFamily();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'memberIds' });
  if (family.profiles.length === 0) return null;

  const assessment = product && value.length > 0 ? assess(product, family, value) : undefined;
  return (
    <Column gap={2}>
      <Inline style={styles.title}>
        <Column grow>
          <Text variant="label">{t('form.members')}</Text>
        </Column>
        {assessment && <LevelTag level={assessment.level} />}
      </Inline>
      <MemberPicker label={t('form.members')} profiles={family.profiles} value={value} onChange={onChange} />
      <ConflictLines conflicts={conflictsOf(assessment)} />
      <FieldError error={error?.message} />
    </Column>
  );
}

// As tall as the tag, so that the chips stay under the finger when it comes and goes.
const styles = StyleSheet.create({ title: { minHeight: 26 } });
