import { Linking } from 'react-native';

let openingLink: Promise<string | null | undefined> = Linking.getInitialURL();

// No navigator listens while signed out, so the latest link waits here.
Linking.addEventListener('url', ({ url }) => {
  openingLink = Promise.resolve(url);
});

export function getOpeningLink(): Promise<string | null | undefined> {
  return openingLink;
}

export function forgetOpeningLink(): void {
  openingLink = Promise.resolve(null);
}
