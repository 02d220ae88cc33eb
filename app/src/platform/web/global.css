html {
  background: #121212;
  color-scheme: dark;
  overscroll-behavior-x: none;
  scrollbar-color: #4a4a4a transparent;
}
/* With a full-height body, React Navigation injects an inline style that the Content-Security-Policy forbids. */
#root {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: hidden;
}
/* The id-level specificity overrides the outline reset of react-native-web. */
:is(#root, body) :focus-visible {
  outline: 2px solid #fff;
  outline-offset: -2px;
}
:is(#root, body) :is(input, textarea):focus-visible {
  outline-color: #22c55e;
}
:is(#root, body) [aria-invalid='true']:focus-visible {
  outline-color: #ff6b6b;
}
