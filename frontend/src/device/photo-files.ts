import { File, Paths } from 'expo-file-system';

// The picker's files are in the cache, which the system may empty. Callers keep
// the id and not the path, because iOS moves the documents folder on an update.
function getKeptFile(id: string): File {
  return new File(Paths.document, `kept-photo-${id}.jpg`);
}

export async function keepPhoto({
  id,
  uri,
}: {
  id: string;
  uri: string;
}): Promise<void> {
  await new File(uri).copy(getKeptFile(id), { overwrite: true });
}

export async function findKeptPhoto(id: string): Promise<string | null> {
  const file = getKeptFile(id);
  return file.exists ? file.uri : null;
}

export async function discardKeptPhoto(id: string): Promise<void> {
  const file = getKeptFile(id);
  if (file.exists) file.delete();
}

export async function getPhotoSize(uri: string): Promise<number> {
  return new File(uri).size;
}

/** React Native reads the file itself from a part of this shape. The server goes by its bytes, not its type. */
export async function toPhotoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  const part = { uri, name: 'photo.jpg', type: 'image/jpeg' };
  form.append('photo', part as unknown as Blob);
  return form;
}
