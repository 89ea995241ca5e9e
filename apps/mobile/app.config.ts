import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the link domain to app.json. Shared links point at the server, so its host is the domain. */
export default function buildAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const host = URL.canParse(serverUrl) ? new URL(serverUrl).hostname : '';
  if (host === '') {
    console.warn(
      `EXPO_PUBLIC_API_URL is "${serverUrl}", not a URL. The app will not start without it.`,
    );
    return config;
  }

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host, pathPrefix: '/game/' }],
        },
      ],
    },
  };
}
