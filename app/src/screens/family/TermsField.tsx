import { useController, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, IconButton, Section, TextField } from '../../components';
import { withTyped, type ProfileControl, type TermList } from './profileForm';

interface Props {
  control: ProfileControl;
  name: TermList;
  title: string;
  /** The terms that always have a chip, with their labels. */
  offered?: Record<string, string>;
  inputLabel: string;
  example: string;
  locked: boolean;
}

/** A list of chips, with a field for terms of the user's own. */
export function TermsField({ control, name, title, offered = {}, inputLabel, example, locked }: Props) {
  const { t } = useTranslation('family');
  const { field: list, fieldState } = useController({ control, name });
  const { field: typed } = useController({ control, name: `typed.${name}` });
  const terms = list.value;
  const labels = new Map([...terms.map((term) => [term, term] as const), ...Object.entries(offered)]);
  // The list's own error, or else that of its first bad term.
  const error = [fieldState.error].flat().find((entry?: FieldError) => entry?.message);

  const toggle = (term: string) =>
    list.onChange(terms.includes(term) ? terms.filter((other) => other !== term) : [...terms, term]);

  function addTyped() {
    list.onChange(withTyped(terms, typed.value));
    typed.onChange('');
  }

  return (
    <Section title={title}>
      {labels.size > 0 && (
        <ChipGroup label={title}>
          {[...new Set([...Object.keys(offered), ...terms])].map((term) => (
            <Chip
              key={term}
              label={labels.get(term) ?? term}
              selected={terms.includes(term)}
              disabled={locked}
              onPress={() => toggle(term)}
            />
          ))}
        </ChipGroup>
      )}
      <TextField
        label={inputLabel}
        placeholder={example}
        value={typed.value}
        readOnly={locked}
        autoCapitalize="none"
        error={error?.message}
        onChangeText={typed.onChange}
        onSubmitEditing={addTyped}
        trailing={
          <IconButton icon="add" label={t('profile.addTerm', { list: title })} disabled={locked} onPress={addTyped} />
        }
      />
    </Section>
  );
}
