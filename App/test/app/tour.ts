import { StyleSheet } from 'react-native';
import STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { isTab, ROUTE_NAMES } from '@app/routes';

import { furnish } from './furnish';
import { openApp } from './openApp';

const WEB_PROPS = ['className', 'dataSet', 'href', 'hrefAttrs', 'onMouseEnter'];
const CSS_LENGTH = /\d(px|r?em|d?v[hw])\b|(calc|var)\(/;

/** What a phone would crash on or drop, and the test renderer lets through. */
function faultsIn(node, parent?: string): string[] {
  if (typeof node === 'string')
    return parent === 'Text' || !node ? [] : [`"${node}" outside Text`];
  const styles = Object.entries(StyleSheet.flatten(node.props.style) ?? {});
  return [
    ...WEB_PROPS.filter(name => node.props[name]),
    ...styles
      .filter(
        ([name, value]) =>
          value !== undefined &&
          (!(name in STYLES) ||
            (name !== 'boxShadow' && CSS_LENGTH.test(String(value)))),
      )
      .map(style => `style ${style.join(': ')}`),
    ...(node.children ?? []).flatMap(child => faultsIn(child, node.type)),
  ];
}

/** Opens every registered screen, and each tab in it. Gives the faults, by screen. */
export async function tourEveryScreen(): Promise<Record<string, string[]>> {
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { server, ids, purchase } = furnish();
  const { navigation, go, settle } = await openApp(server);
  const { propertyId, assetId, photoId } = ids;
  // Each screen takes what it needs from these.
  const params = {
    ...ids,
    module: 'hvac',
    type: 'quote',
    role: 'employee',
    shop: 'retailer',
    purchase,
  };
  const visits: [string, object][] = [
    ...ROUTE_NAMES.filter(name => !isTab(name)).map(
      (name): [string, object] => [name, params],
    ),
    ['Document', { documentId: photoId }],
    ['EditAsset', {}],
    ['EditPart', { assetId }],
    ['EditTask', { assetId }],
    ['EditReceipt', { propertyId }],
  ];

  const faults = {};
  function inspect(place: string) {
    const logged = errors.mock.calls.map(words =>
      words.join(' ').slice(0, 300),
    );
    errors.mockClear();
    const found = [
      ...logged,
      ...[screen.toJSON()].flat().flatMap(root => faultsIn(root)),
    ];
    if (found.length) faults[place] = [...new Set(found)];
  }

  for (const [name, given] of visits) {
    await go(name, given);
    expect(navigation.getState().routes.at(-1).name).toBe(name);
    inspect(name);
    if (name === 'Asset') {
      const tabs = screen.getAllByRole('tab');
      expect(tabs).toHaveLength(4);
      for (const index of tabs.keys()) {
        fireEvent.press(screen.getAllByRole('tab')[index]);
        await settle();
        inspect(`Asset, tab ${index + 1}`);
      }
    }
    await act(async () =>
      navigation.navigate('Tabs', undefined, { pop: true }),
    );
  }
  for (const name of ROUTE_NAMES.filter(isTab)) {
    await go('Tabs', { screen: name });
    inspect(name);
  }
  errors.mockRestore();
  return faults;
}
