import { useController } from 'react-hook-form';
import { ToggleRow } from '../../components';
import type { ProfileControl } from './profileForm';

interface Props {
  control: ProfileControl;
  name: 'pregnant' | 'breastfeeding' | 'isSelf';
  title: string;
  disabled?: boolean;
}

export function FormToggle({ control, name, ...row }: Props) {
  const { value, onChange } = useController({ control, name }).field;
  return <ToggleRow {...row} value={value} onChange={onChange} />;
}
