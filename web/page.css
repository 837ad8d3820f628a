@import '@fontsource-variable/inter/wght.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

html {
  color-scheme: light dark;
  background: light-dark(#f6f7f9, #101113);
  -webkit-font-smoothing: antialiased;
}

/* Sheets have fixed positions, and must end above the keyboard as the body does. */
body {
  contain: layout;
}

#root {
  display: flex;
  flex-direction: column;
}

/* react-native-web sets a system font stack on every text element. */
body * {
  font-family: 'Inter Variable', system-ui, sans-serif !important;
  /* Inter would draw "->" and "-->" as arrows, and the x of "16x9" as a multiplication sign. */
  font-variant-ligatures: no-contextual !important;
  /* Some Linux system fonts hold monochrome emoji, which would otherwise win. */
  font-variant-emoji: unicode !important;
}

/* The default colours turn selected text near-black in a dark input. */
::selection {
  background: rgb(98 168 255 / 0.35);
}

/* Text fields show focus with their own border. */
input,
textarea {
  outline: none;
}

/* A FlashList under `display: none` measures every cell as 0 high, and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
