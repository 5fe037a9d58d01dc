import type { Screens } from '@app/routes';

import AssistantScreen from './screens/AssistantScreen';

export const screens = {
  Assistant: AssistantScreen,
} satisfies Partial<Screens>;
