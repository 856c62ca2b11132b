import { Linking } from 'react-native';

/** Undefined until it differs from the link that opened the app. */
let latestLink: string | null | undefined;

/** No navigator listens while signed out, so the latest link waits here. */
export function watchLinks(): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    latestLink = url;
  });
  // Android can close the app's window and open a new one, with a link of its own, in the same process.
  return () => {
    subscription.remove();
    latestLink = undefined;
  };
}

export async function getOpeningLink(): Promise<string | null | undefined> {
  return latestLink === undefined ? Linking.getInitialURL() : latestLink;
}

export function forgetOpeningLink(): void {
  latestLink = null;
}
