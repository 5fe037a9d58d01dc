/* Inter, under the name that the theme uses. The browser fetches only the subsets that a page needs. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2191,
    U+2193, U+2212;
}

@font-face {
  font-family: JetBrainsMono-Regular;
  font-display: swap;
  src: url('../assets/bundled/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
