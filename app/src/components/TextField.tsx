import { isFieldProblem } from '@scanner/core/model';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { scaleText, SPACE, themedStyles, usePalette } from '../theme';
import { useSurfaces } from './Card';
import { Column, Inline } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** A `FieldProblem` code, or a message that is already worded. */
  error?: string;
  hint?: string;
  /** A button beside the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, trailing, style, ...input }: TextFieldProps) {
  const styles = useStyles();
  const { field } = useSurfaces();
  const { mutedText, scheme } = usePalette();
  return (
    <Column gap={SPACE.tight}>
      <Text variant="label">{label}</Text>
      <Inline>
        <TextInput
          aria-label={label}
          placeholderTextColor={mutedText}
          keyboardAppearance={scheme}
          {...input}
          style={scaleText([
            field,
            styles.input,
            input.multiline && styles.multiline,
            error !== undefined && styles.invalid,
            style,
          ])}
        />
        {trailing}
      </Inline>
      <FieldError error={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function FieldError({ error }: Pick<TextFieldProps, 'error'>) {
  const { t } = useTranslation();
  if (error === undefined) return null;
  return (
    <Text variant="small" color="conflict" role="alert">
      {isFieldProblem(error) ? t(`problem.${error}`) : error}
    </Text>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  input: { flex: 1, minWidth: 0, paddingHorizontal: SPACE.section, paddingVertical: 12 },
  multiline: { minHeight: 110, textAlignVertical: 'top' },
  invalid: { borderColor: tones.conflict.text },
}));
