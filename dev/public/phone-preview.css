/* Makes the web preview resemble an iPhone. */

:root {
  --status-bar-height: 47px;
  --home-indicator-height: 34px;
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

input,
textarea,
select {
  outline: none;
}

/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* These stand in for the native pickers. */
select,
input[type='date'] {
  height: 52px;
  padding: 0 12px;
  border: 1px solid #8888;
  border-radius: 12px;
  background: Canvas;
  color-scheme: light dark;
  font:
    17px -apple-system,
    'Segoe UI',
    sans-serif !important;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}

/* react-native-safe-area-context reads its insets from the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-indicator-height) !important;
}

/* The status bar's clock and the home indicator reveal content that ignores the safe area. */
body::before,
body::after {
  position: fixed;
  z-index: 2147483647;
  mix-blend-mode: difference;
  pointer-events: none;
}

body::before {
  content: '9:41';
  top: 0;
  left: 36px;
  color: white;
  font:
    600 16px / var(--status-bar-height) -apple-system,
    'Segoe UI',
    sans-serif;
}

body::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

/*
 * "Segoe UI" is the first font after Apple's in react-native-web's system font stack.
 * Inter, where installed, takes that position because its metrics are close to San Francisco's.
 */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 400;
  src: local('Inter-Regular');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 500;
  src: local('Inter-Medium');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 600;
  src: local('Inter-SemiBold');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 700;
  src: local('Inter-Bold');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 800;
  src: local('Inter-ExtraBold');
}
