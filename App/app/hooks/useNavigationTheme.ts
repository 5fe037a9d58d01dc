import { useMemo } from 'react';
import { DefaultTheme, type Theme } from '@react-navigation/native';

import { FONTS } from '@app/theme';

import useTheme from './useTheme';

function font(name: keyof Theme['fonts']): Theme['fonts']['regular'] {
  const { fontFamily, fontWeight } = DefaultTheme.fonts[name];
  return { fontFamily: FONTS.text ?? fontFamily, fontWeight };
}

/** The `theme` of the NavigationContainer. */
export default function useNavigationTheme(): Theme {
  const { dark, colors } = useTheme();
  return useMemo(
    () => ({
      dark,
      colors: {
        primary: colors.accent,
        background: colors.ground,
        card: colors.surface,
        text: colors.text,
        border: colors.separator,
        notification: colors.solidDanger,
      },
      fonts: {
        regular: font('regular'),
        medium: font('medium'),
        bold: font('bold'),
        heavy: font('heavy'),
      },
    }),
    [dark, colors],
  );
}
