import { useEffect, useLayoutEffect, useRef } from 'react';
import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { SearchBarCommands } from 'react-native-screens';

import useTheme from '@app/hooks/useTheme';

import HeaderActions from './HeaderActions';
import type { HeaderProps } from './types';

/** Sets up the iOS navigation bar, with its own large title and search. */
export default function NativeHeader({
  title,
  largeTitle = false,
  search,
  actions = [],
  dismiss,
}: HeaderProps): null {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { colors } = useTheme();
  const searchBar = useRef<SearchBarCommands>(null);
  const typed = useRef('');

  // setOptions renders the screen again, so it must run only when the bar's
  // looks change. Its buttons therefore reach their handlers through a ref.
  const latest = useRef({ search, actions, dismiss });
  useLayoutEffect(() => {
    latest.current = { search, actions, dismiss };
  });
  const looks = JSON.stringify([
    actions,
    dismiss,
    search && [search.placeholder],
  ]);

  useLayoutEffect(() => {
    const shown = latest.current;
    const left = shown.dismiss && [
      { ...shown.dismiss, onPress: () => latest.current.dismiss?.onPress() },
    ];
    const right = shown.actions.map((action, index) => ({
      ...action,
      onPress: () => latest.current.actions[index]?.onPress(),
    }));
    const type = (text: string) => {
      typed.current = text;
      latest.current.search?.onChange(text);
    };
    navigation.setOptions({
      title,
      headerShown: true,
      headerLargeTitleEnabled: largeTitle,
      headerLargeTitleShadowVisible: false,
      headerLargeStyle: {
        backgroundColor: largeTitle ? 'transparent' : colors.ground,
      },
      headerBackVisible: !left,
      headerLeft: left && (() => <HeaderActions actions={left} />),
      headerRight:
        right.length > 0
          ? () => <HeaderActions actions={right} boldLast={!!left} />
          : undefined,
      headerSearchBarOptions: shown.search && {
        ref: searchBar,
        placeholder: shown.search.placeholder ?? 'Search',
        autoCapitalize: 'none',
        hideWhenScrolling: false,
        obscureBackground: false,
        onChangeText: event => type(event.nativeEvent.text),
        onCancelButtonPress: () => type(''),
      },
    });
  }, [navigation, title, largeTitle, colors, looks]);

  // The bar's own autoFocus is Android's alone, and it takes the focus only once the screen has arrived.
  const autoFocus = search?.autoFocus;
  useEffect(() => {
    if (!autoFocus) return;
    return navigation.addListener('transitionEnd', ({ data }) => {
      if (!data.closing && !typed.current) searchBar.current?.focus();
    });
  }, [navigation, autoFocus]);

  const query = search?.value;
  useEffect(() => {
    if (query === undefined || query === typed.current) return;
    typed.current = query;
    searchBar.current?.setText(query);
  }, [query]);

  return null;
}
