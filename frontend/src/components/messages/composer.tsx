import { messageBodySchema } from '@flatshare/contract';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { FONT_FAMILY, space, TOUCH_TARGET, useAppTheme } from '../../styles';
import { FieldMessage, IconAction } from '../ui';

export function Composer({
  text,
  onChangeText,
  onSend,
  isBusy = false,
  error,
}: {
  text: string;
  onChangeText: (text: string) => void;
  onSend: (body: string) => void;
  isBusy?: boolean;
  error?: string;
}): ReactNode {
  const { colors } = useAppTheme();
  const isOffline = useIsOffline();
  const body = messageBodySchema.safeParse(text);
  const isDisabled = isOffline || isBusy || !body.success;
  const textProblem = text.trim() ? body.error?.issues[0]?.message : undefined;

  return (
    <View>
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('messages.thread.field')}
          placeholder={t('messages.thread.field')}
          placeholderTextColor={colors.onSurfaceVariant}
          value={text}
          onChangeText={onChangeText}
          style={[
            styles.input,
            { color: colors.onSurface, backgroundColor: colors.surfaceVariant },
          ]}
        />
        <IconAction
          icon="send"
          label={t('messages.thread.send')}
          color={colors.onAccent}
          isDisabled={isDisabled}
          onPress={() => body.success && onSend(body.data)}
          style={{
            backgroundColor: isDisabled
              ? colors.surfaceDisabled
              : colors.accentFill,
          }}
        />
      </View>
      <FieldMessage error={textProblem ?? error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: TOUCH_TARGET / 2,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
    lineHeight: 22,
  },
});
