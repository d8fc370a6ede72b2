@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-600.css';
@import '@fontsource/roboto/latin-700.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: #1a1a1a;
  color: #fff;
  color-scheme: dark;
  font-family: Roboto, sans-serif;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}

/* The app's fields draw their own focus ring. */
input,
textarea {
  outline: none;
}

dialog {
  width: 80%;
  padding: 20px;
  border: 1px solid #444;
  border-radius: 20px;
  background: #111;
  color: #fff;
  white-space: pre-line;
}
dialog h2 {
  margin-top: 0;
  font-size: 18px;
}
dialog button,
input[type='date'] {
  box-sizing: border-box;
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  padding: 0 12px;
  border: 1px solid #777;
  border-radius: 12px;
  background: #2a2a2a;
  color: #fff;
  font: inherit;
}
