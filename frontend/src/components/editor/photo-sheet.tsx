import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../locales';
import { editDraft } from '../../stores/drafts';
import { type Draft, withoutPhoto, withPhotoAt } from '../../utils/draft';
import { askToConfirm, BottomSheet, ListRow } from '../ui';

export function PhotoSheet({
  draft,
  photoId,
  onClose,
}: {
  draft: Draft;
  photoId: string;
  onClose: () => void;
}): ReactNode {
  const index = draft.photos.findIndex(({ id }) => id === photoId);

  function moveTo(position: number): void {
    editDraft(draft.id, (latest) =>
      withPhotoAt({ draft: latest, photoId, position }),
    );
    onClose();
  }

  async function remove(): Promise<void> {
    onClose();
    const isConfirmed = await askToConfirm({
      title: t('editor.photos.removeQuestion'),
      message: t('editor.photos.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      editDraft(draft.id, (latest) => withoutPhoto({ draft: latest, photoId }));
  }

  return (
    <BottomSheet
      isOpen={index >= 0}
      onClose={onClose}
      title={t('editor.photos.photo', { position: index + 1 })}
    >
      <View>
        {index > 0 && (
          <>
            <ListRow
              icon="star-outline"
              title={t('editor.photos.makeCover')}
              onPress={() => moveTo(0)}
            />
            <ListRow
              icon="arrow-left"
              title={t('editor.photos.moveEarlier')}
              onPress={() => moveTo(index - 1)}
            />
          </>
        )}
        {index < draft.photos.length - 1 && (
          <ListRow
            icon="arrow-right"
            title={t('editor.photos.moveLater')}
            onPress={() => moveTo(index + 1)}
          />
        )}
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('editor.photos.remove')}
          onPress={remove}
        />
      </View>
    </BottomSheet>
  );
}
