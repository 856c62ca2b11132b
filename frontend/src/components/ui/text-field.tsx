import type { ComponentProps, ReactNode } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text, TextInput } from 'react-native-paper';
import { space, useAppTheme } from '../../styles';

type FieldMessageProps = { error?: string; hint?: string };

export function FieldMessage({ error, hint }: FieldMessageProps): ReactNode {
  const { colors } = useAppTheme();
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="bodySmall"
      style={[
        styles.message,
        { color: error ? colors.error : colors.onSurfaceVariant },
      ]}
    >
      {error || hint}
    </Text>
  );
}

type TextFieldProps = Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'error' | 'style'
> &
  FieldMessageProps & {
    label: string;
    prefix?: string;
    suffix?: string;
    /** Shows a count against this many characters, without cutting off a paste. */
    countTo?: number;
    style?: StyleProp<ViewStyle>;
  };

export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  countTo,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={style}>
      <TextInput
        mode="flat"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        underlineColor={colors.outline}
        left={prefix ? <TextInput.Affix text={prefix} /> : undefined}
        right={suffix ? <TextInput.Affix text={suffix} /> : undefined}
        style={[styles.input, input.multiline && styles.multiline]}
        {...input}
      />
      <View style={styles.beneath}>
        <FieldMessage error={error} hint={hint} />
        {countTo !== undefined && (
          <View style={styles.count}>
            <FieldMessage hint={`${input.value?.length ?? 0}/${countTo}`} />
          </View>
        )}
      </View>
    </View>
  );
}

export function ControlledTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: TextFieldProps & {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
}): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, backgroundColor: 'transparent' },
  multiline: { minHeight: 112 },
  beneath: { flexDirection: 'row', gap: space.md },
  message: { flexShrink: 1, marginTop: 6, fontSize: 13, lineHeight: 18 },
  count: { marginLeft: 'auto' },
});
