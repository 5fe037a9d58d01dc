import type { Screens } from '@app/routes';

import EditTaskScreen from './screens/EditTaskScreen';
import MarkDoneScreen from './screens/MarkDoneScreen';
import RemindersScreen from './screens/RemindersScreen';
import ReplacementsScreen from './screens/ReplacementsScreen';

export { default as DueTaskRow } from './components/DueTaskRow';
export { default as LifecycleTab } from './components/LifecycleTab';
export { default as NeedsAttention } from './components/NeedsAttention';
export { default as ReminderScheduler } from './components/ReminderScheduler';
export { useNotificationPermission } from './hooks/useNotificationPermission';
export { DUE_TOPICS, readStandings, refreshStandings } from './standings';

export const screens = {
  Reminders: RemindersScreen,
  EditTask: EditTaskScreen,
  MarkDone: MarkDoneScreen,
  Replacements: ReplacementsScreen,
} satisfies Partial<Screens>;
