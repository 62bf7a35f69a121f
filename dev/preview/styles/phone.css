@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';
@import '@fontsource/roboto/800.css';
@import '@fontsource/roboto/900.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --inset-top: 0px;
  --inset-bottom: 0px;
  --background: #0b0e15;
  --surface: #151923;
  --surface-raised: #1e2330;
  --border: rgb(255 255 255 / 10%);
  --text: #f2f4f8;
  --text-muted: #a0a8b8;
  --accent: #7aa2ff;
  --danger: #ff7a70;
}

:root.has-insets {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--background);
  font-family: Roboto, sans-serif;
}

#app {
  display: flex;
  user-select: none;
}

#app * {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
#app :is(input, textarea) {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div:not([id]):empty {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* A covered screen keeps its layout, as on a phone. At zero height, FlashList mounts every row and loses its offset. */
[aria-hidden='true']:has(> * [role='tablist']) {
  display: flex !important;
  visibility: hidden;
}

/* Unlike a phone, a browser scrolls a box with hidden overflow, which would displace a sheet or the map. */
[role='dialog'] > div,
[aria-label='Map of the grounds'] {
  overflow: clip !important;
}

/* A phone draws each tile of the map into a bitmap once. A browser would draw it again on every frame. */
[aria-label='Map of the grounds'] svg {
  will-change: transform;
}
