import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@app/theme';

export default function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
