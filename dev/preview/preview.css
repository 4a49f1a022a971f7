@tailwind base;
@tailwind components;
@tailwind utilities;

/* Inputs draw their own focus frame. */
input:focus,
textarea:focus,
[contenteditable]:focus {
  outline: none;
}

/* A phone's multi-line input grows with its text. */
textarea {
  field-sizing: content;
}

/* A wide window shows the app at the width of a large phone. */
#root {
  max-width: 480px;
  margin: 0 auto;
  overflow: hidden;
}

/* A covered screen keeps its layout, as on a phone. Without it, a list measures empty rows and renders all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
