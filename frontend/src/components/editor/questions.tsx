import { adFieldsSchema } from '@flatshare/contract';
import {
  type ComponentProps,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  type HostInstance,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { space } from '../../styles';
import type { AdFieldName, AdForm, TypedFieldName } from '../../utils/ad-form';
import type { QuestionName } from '../../utils/ad-steps';
import {
  Chip,
  ChipGroup,
  type Choice,
  ChoiceChips,
  Stepper,
  TextField,
} from '../ui';
import { useEditor } from './editor-context';

/** Hides a question that other answers make meaningless, and scrolls to one that is wanted. */
export function Question({
  name,
  style,
  children,
}: {
  name: QuestionName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { reading, wanted, scrollTo } = useEditor();
  const view = useRef<HostInstance>(null);

  useEffect(() => {
    if (wanted?.name !== name) return undefined;
    const frame = requestAnimationFrame(
      () => view.current && scrollTo(view.current),
    );
    return () => cancelAnimationFrame(frame);
  }, [wanted, name, scrollTo]);

  if (name !== 'photos' && reading.unasked.has(name)) return null;
  return (
    <View ref={view} collapsable={false} style={[styles.question, style]}>
      {children}
    </View>
  );
}

export function TypedQuestion({
  name,
  style,
  children,
  ...field
}: ComponentProps<typeof TextField> & { name: TypedFieldName }): ReactNode {
  const { draft, answer, setTyping, getError } = useEditor();
  return (
    <Question name={name} style={style}>
      <TextField
        value={draft.form[name]}
        error={getError(name)}
        {...field}
        onChangeText={(text) => {
          setTyping(name);
          answer({ [name]: text });
          field.onChangeText?.(text);
        }}
        onBlur={() => setTyping(null)}
      />
      {children}
    </Question>
  );
}

export function toChoices<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}

/** Tapping the chosen answer again takes it back to "not stated". */
export function ChoiceQuestion<
  Name extends Exclude<AdFieldName, TypedFieldName>,
>({
  name,
  ...chips
}: {
  name: Name;
  label: string;
  hint?: string;
  isLabelHidden?: boolean;
  options: readonly Choice<AdForm[Name]>[];
}): ReactNode {
  const { draft, answer, getError } = useEditor();
  return (
    <Question name={name}>
      <ChoiceChips
        {...chips}
        value={draft.form[name]}
        error={getError(name)}
        onChange={(value) => answer({ [name]: value })}
        onClear={() => answer({ [name]: null })}
      />
    </Question>
  );
}

export function YesNoQuestion({
  name,
  label,
}: {
  name:
    | 'pets'
    | 'smokingOk'
    | `${'couples' | 'pets' | 'smokers' | 'students'}Welcome`;
  label: string;
}): ReactNode {
  if (useEditor().reading.unasked.has(name)) return null;
  return (
    <View style={styles.row}>
      <Text variant="bodyLarge" style={styles.rowLabel}>
        {label}
      </Text>
      <ChoiceQuestion
        name={name}
        label={label}
        isLabelHidden
        options={toChoices([true, false], (isYes) =>
          t(isYes ? 'common.yes' : 'common.no'),
        )}
      />
    </View>
  );
}

/** The usual numbers are one tap away, and a stepper reaches the rest. */
export function CountQuestion({
  name,
  label,
  hint,
  usual,
  noneLabel,
}: {
  name:
    | 'bedrooms'
    | 'bathrooms'
    | 'currentFlatmates'
    | 'minStayMonths'
    | 'maxStayMonths';
  label: string;
  hint?: string;
  usual: number[];
  /** Offers "not stated" as an answer of its own. */
  noneLabel?: string;
}): ReactNode {
  const { draft, answer, getError } = useEditor();
  const value = draft.form[name];
  const [isOther, setIsOther] = useState(
    value !== null && !usual.includes(value),
  );
  const schema = adFieldsSchema.shape[name];
  const isClearable = 'unwrap' in schema;
  const { minValue, maxValue } = isClearable ? schema.unwrap() : schema;

  function choose(count: number | null): void {
    setIsOther(false);
    answer({ [name]: count });
  }

  return (
    <Question name={name}>
      <ChipGroup
        role="radiogroup"
        label={label}
        hint={hint}
        error={getError(name)}
      >
        {noneLabel && (
          <Chip
            role="radio"
            label={noneLabel}
            isSelected={value === null}
            onPress={() => choose(null)}
          />
        )}
        {usual.map((count) => {
          const isSelected = !isOther && count === value;
          return (
            <Chip
              key={count}
              role="radio"
              label={String(count)}
              isSelected={isSelected}
              onPress={() => choose(isSelected && isClearable ? null : count)}
            />
          );
        })}
        <Chip
          role="radio"
          label={t('editor.otherNumber')}
          isSelected={isOther}
          onPress={() => {
            setIsOther(true);
            if (value === null) answer({ [name]: Math.max(...usual) + 1 });
          }}
        />
      </ChipGroup>
      {isOther && value !== null && (
        <Stepper
          label={label}
          value={value}
          min={minValue ?? value}
          max={maxValue ?? value}
          onChange={(count) => answer({ [name]: count })}
        />
      )}
    </Question>
  );
}

/** Shortcuts that fill in the field above them. */
export function Suggestions({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.suggestions}>{children}</View>;
}

const styles = StyleSheet.create({
  question: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rowLabel: { flex: 1 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
