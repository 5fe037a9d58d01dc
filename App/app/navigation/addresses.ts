// An address is the trail of open screens, each with its parameters:
// /reminders/asset/ID;tab=lifecycle/edit-task/ID;taskId=ID. Home's tab has no name in it.
import type { InitialState } from '@react-navigation/native';

import { kebabCase } from 'es-toolkit';
import { z } from 'zod';

import { id, isTab, ROUTE_NAMES, type RouteName, ROUTES } from '@app/routes';

interface OpenScreen {
  name: RouteName;
  params?: object;
}

interface Parameter {
  key: string;
  schema: z.ZodType;
  isRequired: boolean;
  isPublic: boolean;
}

function parametersOf(name: RouteName): Parameter[] {
  return Object.entries<z.ZodType>(ROUTES[name].params).map(([key, given]) => {
    const isRequired = !(given instanceof z.ZodOptional);
    const schema = isRequired ? given : (given.unwrap() as z.ZodType);
    const isPublic = schema === id || ['enum', 'number'].includes(schema.type);
    return { key, schema, isRequired, isPublic };
  });
}

function openScreens(state: InitialState | undefined): OpenScreen[] {
  if (!state) return [];
  const shown = state.routes.slice(0, (state.index ?? Infinity) + 1);
  const isTabBar = shown.some(
    ({ name }) => name in ROUTES && isTab(name as RouteName),
  );
  return shown
    .slice(isTabBar ? -1 : 0)
    .flatMap(route => [
      ...(route.name in ROUTES ? [route as OpenScreen] : []),
      ...openScreens(route.state),
    ]);
}

function partOfAddress({ name, params }: OpenScreen): string {
  const values: Record<string, string | undefined> = { ...params };
  const written = parametersOf(name)
    .filter(({ key, isPublic }) => isPublic && values[key] != null)
    .map(({ key, isRequired }) => ({
      key,
      isRequired,
      value: encodeURIComponent(values[key] ?? ''),
    }));
  return [
    kebabCase(name),
    ...written.map(one => (one.isRequired ? `/${one.value}` : '')),
    ...written.map(one => (one.isRequired ? '' : `;${one.key}=${one.value}`)),
  ].join('');
}

export function addressOf(state: InitialState): string {
  const trail = openScreens(state).filter(({ name }) => name !== 'Home');
  return `/${trail.map(partOfAddress).join('/')}`;
}

/** Takes one screen off the front of an address. Null where it names none, or lacks what the screen needs. */
function takeScreen(segments: string[]): OpenScreen | null {
  const slug = segments[0]?.split(';')[0];
  const name = ROUTE_NAMES.find(one => kebabCase(one) === slug);
  if (!name) return null;
  const parameters = parametersOf(name);
  const required = parameters.filter(one => one.isRequired);
  const [path = '', ...pairs] = segments
    .splice(0, required.length + 1)
    .join('/')
    .split(';');
  const written = new Map([
    ...pairs.map(pair => pair.split('=') as [string, string]),
    ...required.map(({ key }, at) => [key, path.split('/')[at + 1]] as const),
  ]);

  const params: Record<string, unknown> = {};
  for (const { key, schema, isRequired, isPublic } of parameters) {
    const text = decodeURIComponent(written.get(key) ?? '');
    const value = schema.type === 'number' ? Number(text) : text;
    if (isPublic && text && schema.safeParse(value).success)
      params[key] = value;
    else if (isRequired) return null;
  }
  return { name, params };
}

/** Opens as much of the trail as makes sense, so a mistyped address ends on the last screen that it names well. */
export function stateAt(address: string): InitialState {
  const segments = address.replace(/\?.*/, '').split('/').filter(Boolean);
  let tab: RouteName = 'Home';
  const inTab: OpenScreen[] = [];
  const overTabs: OpenScreen[] = [];
  for (let next; (next = takeScreen(segments));) {
    const { kind } = ROUTES[next.name];
    if (kind === 'tab') tab = next.name;
    else (kind === 'modal' || overTabs.length ? overTabs : inTab).push(next);
  }
  const stack = { routes: [{ name: `${tab}Start` }, ...inTab] };
  const tabs = { routes: [{ name: tab, state: stack }] };
  return { routes: [{ name: 'Tabs', state: tabs }, ...overTabs] };
}
