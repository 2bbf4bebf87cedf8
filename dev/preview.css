/* A phone draws no focus ring around a field or a dialog. */
input:focus,
textarea:focus,
[role='dialog']:focus,
[role='alertdialog']:focus {
  outline: none;
}

/* Yoga does not shrink text or an SVG unless it is told to. */
:where([dir='auto'], svg) {
  flex-shrink: 0;
}
