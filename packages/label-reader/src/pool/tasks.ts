import { documentTasks, indexingTasks } from '../document-tasks';
import { nameplateTasks } from '../nameplate/tasks';

export const interactiveTasks = { ...nameplateTasks, ...documentTasks };

export const tasks = { ...interactiveTasks, ...indexingTasks };

export type Tasks = typeof tasks;
export type TaskName = keyof Tasks;
export type InteractiveTaskName = keyof typeof interactiveTasks;
export type TaskInput<Name extends TaskName> = Parameters<Tasks[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<
  ReturnType<Tasks[Name]>
>;
