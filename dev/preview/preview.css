@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

body {
  margin: 0;
  background: #cbd5e1;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100dvh;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

/* A covered screen keeps its layout on a phone. With none, a list measures every row as 0 high and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
