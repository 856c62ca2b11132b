import { Platform, Share } from 'react-native';

export async function shareLink({
  title,
  url,
}: {
  title: string;
  url: string;
}): Promise<'shared' | 'copied'> {
  // Android ignores `url`, so there the link goes in the message.
  await Share.share(
    Platform.OS === 'ios'
      ? { message: title, url }
      : { title, message: `${title}\n${url}` },
  );
  return 'shared';
}
