import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('flatshare', 'kept-photos');

// An object URL dies with the page, so each visit makes its own.
const objectUrls = new Map<string, string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function keepPhoto({
  id,
  uri,
}: {
  id: string;
  uri: string;
}): Promise<void> {
  await set(id, await readBlob(uri), store);
  objectUrls.set(id, uri);
}

export async function findKeptPhoto(id: string): Promise<string | null> {
  const blob = await get<Blob>(id, store);
  if (!blob) return null;
  const url = objectUrls.get(id) ?? URL.createObjectURL(blob);
  objectUrls.set(id, url);
  return url;
}

export async function discardKeptPhoto(id: string): Promise<void> {
  objectUrls.delete(id);
  await del(id, store);
}

export async function getPhotoSize(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

export async function toPhotoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append('photo', await readBlob(uri), 'photo.jpg');
  return form;
}
