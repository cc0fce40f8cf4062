import { useState } from 'react';
import { Column, Icon, ListRow, Sheet, type IconName } from '../../components';

interface Props<Choice extends string> {
  icon: IconName;
  title: string;
  choices: readonly Choice[];
  labelOf: (choice: Choice) => string;
  value: Choice;
  onChange: (choice: Choice) => void;
}

/** A row that shows a setting, and opens a sheet to change it. */
export function ChoiceRow<Choice extends string>({ icon, title, choices, labelOf, value, onChange }: Props<Choice>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow icon={icon} title={title} value={labelOf(value)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Column role="radiogroup" aria-label={title}>
            {choices.map((choice) => (
              <ListRow
                key={choice}
                role="radio"
                aria-checked={choice === value}
                title={labelOf(choice)}
                trailing={choice === value && <Icon name="checkmark" color="selected" />}
                onPress={() => {
                  setOpen(false);
                  onChange(choice);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
