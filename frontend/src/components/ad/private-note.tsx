import { zodResolver } from '@hookform/resolvers/zod';
import {
  type AdDetail,
  type NoteChange,
  noteChangeSchema,
} from '@flatshare/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { saveAdNote } from '../../fetch/ads';
import { toApiProblem } from '../../fetch/client';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { space } from '../../styles';
import {
  BottomSheet,
  ControlledTextField,
  ListRow,
  PrimaryButton,
  SectionPanel,
} from '../ui';

export function PrivateNote({ ad }: { ad: AdDetail }): ReactNode {
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  // The form outlives the sheet, so closing it by accident loses nothing.
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteChangeSchema),
    values: { note: ad.note },
  });
  const save = useMutation({
    mutationFn: (change: NoteChange) => saveAdNote({ adId: ad.id, ...change }),
    onSuccess: () => setIsOpen(false),
  });

  return (
    <SectionPanel style={{ paddingVertical: space.xs }}>
      <ListRow
        icon="note-edit-outline"
        title={t(ad.note ? 'ad.note.title' : 'ad.note.add')}
        subtitle={ad.note}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('ad.note.title')}
        footer={
          <PrimaryButton
            label={t('ad.note.save')}
            isBusy={save.isPending}
            isDisabled={isOffline}
            onPress={handleSubmit((change) => save.mutate(change))}
          />
        }
      >
        <ControlledTextField
          multiline
          autoFocus
          control={control}
          name="note"
          label={t('ad.note.label')}
          hint={t('ad.note.hint')}
          countTo={noteChangeSchema.shape.note.maxLength ?? undefined}
          error={save.error ? toApiProblem(save.error).message : undefined}
        />
      </BottomSheet>
    </SectionPanel>
  );
}
