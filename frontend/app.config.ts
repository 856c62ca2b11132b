import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Flatshare Finding',
  slug: 'flatshare-finding',
  version: '0.1.0',
  scheme: 'flatshare',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
