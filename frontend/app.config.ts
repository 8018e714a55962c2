import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Club Training',
  slug: 'club-training',
  version: '0.1.0',
  scheme: 'clubtraining',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: process.env.APP_ID ?? 'org.example.clubtraining', supportsTablet: true },
  android: { package: process.env.APP_ID ?? 'org.example.clubtraining' },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
};

export default config;
