import { pickPhotos } from '../device/photos';
import { showToast } from '../utils/toast';

/** The photo's file, or undefined if there is none, in which case any problem has been shown. */
export async function pickOnePhoto(): Promise<string | undefined> {
  const { photos, problems } = await pickPhotos({ limit: 1 });
  if (problems[0]) showToast({ message: problems[0] });
  return photos[0]?.uri;
}
