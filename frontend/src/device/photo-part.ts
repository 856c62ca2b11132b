/** React Native reads the file itself when a form holds a part of this shape. */
export async function toPhotoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  const part = { uri, name: 'photo.jpg', type: 'image/jpeg' };
  form.append('photo', part as unknown as Blob);
  return form;
}
