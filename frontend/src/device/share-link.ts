import { Share } from 'react-native';
import { SERVER_URL } from './server-address';

/** Offers a link that opens in any browser. */
export async function shareLink({
  title,
  path,
}: {
  title: string;
  path: string;
}): Promise<void> {
  await Share.share({ title, message: `${title}\n${SERVER_URL}${path}` });
}
