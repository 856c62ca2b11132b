import { MAX_PHOTOS_PER_AD } from '@flatshare/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { pickPhotos, takePhoto } from '../../device/photos';
import { retryPhoto, syncDraft } from '../../fetch/draft-sync';
import { useDraftPictures } from '../../fetch/photos';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { addDraftPhoto, useDraftActivityStore } from '../../stores/drafts';
import { radius, space, useAppTheme } from '../../styles';
import { showToast } from '../../utils/toast';
import { FieldMessage, Icon, SecondaryButton } from '../ui';
import { useEditor } from './editor-context';
import { PhotoSheet } from './photo-sheet';
import { PhotoTile } from './photo-tile';
import { Question } from './questions';

type PhotoSource = 'library' | 'camera';

export function PhotoQuestion(): ReactNode {
  const { colors } = useAppTheme();
  const { draft, getError } = useEditor();
  const isOffline = useIsOffline();
  const pictures = useDraftPictures(draft.photos);
  const uploads = useDraftActivityStore((state) => state.uploads);
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  const [busySource, setBusySource] = useState<PhotoSource>();
  const count = pictures.length;
  const error = getError('photos');

  async function addFrom(source: PhotoSource): Promise<void> {
    setBusySource(source);
    try {
      const limit = MAX_PHOTOS_PER_AD - count;
      const { photos, problems } = await (source === 'camera'
        ? takePhoto()
        : pickPhotos({ limit }));
      if (problems[0]) showToast({ message: problems[0] });
      for (const { uri } of photos)
        await addDraftPhoto({ draftId: draft.id, uri });
      if (photos.length > 0 && !isOffline) void syncDraft(draft.id);
    } catch {
      showToast({ message: t('editor.photos.keepFailed') });
    } finally {
      setBusySource(undefined);
    }
  }

  const buttons = count < MAX_PHOTOS_PER_AD && (
    <View style={styles.buttons}>
      {(['library', 'camera'] as const).map((source) => (
        <SecondaryButton
          key={source}
          icon={source === 'camera' ? 'camera-outline' : 'image-plus'}
          label={t(`editor.photos.${source}`)}
          isBusy={busySource === source}
          onPress={() => addFrom(source)}
          style={styles.button}
        />
      ))}
    </View>
  );

  if (count === 0) {
    return (
      <Question name="photos">
        <View
          style={[
            styles.empty,
            { borderColor: error ? colors.error : colors.outline },
          ]}
        >
          <Icon name="image-multiple-outline" size={40} color={colors.accent} />
          <Text
            variant="bodyMedium"
            style={[styles.centred, { color: colors.onSurfaceVariant }]}
          >
            {t('editor.photos.emptyHint', { max: MAX_PHOTOS_PER_AD })}
          </Text>
          {buttons}
        </View>
        <FieldMessage error={error} />
      </Question>
    );
  }

  return (
    <Question name="photos">
      <View style={styles.grid}>
        {pictures.map((picture, index) => (
          <View key={picture.id} style={styles.cell}>
            <PhotoTile
              picture={picture}
              position={index + 1}
              isUploaded={Boolean(draft.photos[index]?.uploaded)}
              upload={
                draft.photos[index]?.uploaded ? undefined : uploads[picture.id]
              }
              onPress={() => setOpenPhotoId(picture.id)}
              onRetry={() => retryPhoto({ draft, photoId: picture.id })}
            />
          </View>
        ))}
      </View>
      {draft.photos.map(({ id, uploaded }, index) => {
        const upload = uploads[id];
        if (uploaded || !upload || !('failure' in upload)) return null;
        const reason = upload.failure.message;
        return (
          <FieldMessage
            key={id}
            error={t('editor.photos.failed', { position: index + 1, reason })}
          />
        );
      })}
      <FieldMessage
        error={error}
        hint={t('editor.photos.hint', { count, max: MAX_PHOTOS_PER_AD })}
      />
      {buttons}
      {openPhotoId && (
        <PhotoSheet
          draft={draft}
          photoId={openPhotoId}
          onClose={() => setOpenPhotoId(undefined)}
        />
      )}
    </Question>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingTop: space.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
  centred: { textAlign: 'center' },
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
  },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
});
