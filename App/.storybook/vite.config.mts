import { defineConfig } from 'vite';

import app from '../vite.config.mjs';

// Storybook brings its own React Native plugin, root and output folder.
export default defineConfig({ resolve: app.resolve });
