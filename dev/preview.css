/* A phone draws no focus ring around a field or a dialog. */
input:focus,
textarea:focus,
[role='dialog']:focus,
[role='alertdialog']:focus {
  outline: none;
}
