import type { Profile } from '@scanner/core/model';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

interface Props {
  label: string;
  profiles: readonly Profile[];
  value: readonly string[];
  onChange: (memberIds: string[]) => void;
  scrolls?: boolean;
}

export function MemberPicker({ profiles, value, onChange, ...group }: Props) {
  const toggle = (id: string) => onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <ChipGroup {...group}>
      {profiles.map(({ id, name }) => (
        <Chip key={id} label={name} selected={value.includes(id)} onPress={() => toggle(id)} />
      ))}
    </ChipGroup>
  );
}
