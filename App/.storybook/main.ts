import path from 'node:path';

import type { StorybookConfig } from '@storybook/react-native-web-vite';

const config: StorybookConfig = {
  stories: ['../app/**/*.stories.tsx'],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  typescript: { reactDocgen: false },
  framework: {
    name: '@storybook/react-native-web-vite',
    options: {
      builder: {
        viteConfigPath: path.join(import.meta.dirname, 'vite.config.mts'),
      },
      pluginReactOptions: {
        babel: { plugins: ['react-native-worklets/plugin'] },
      },
    },
  },
};

export default config;
