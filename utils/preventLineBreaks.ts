/** Replaces spaces with no-break spaces, which keeps a figure and its unit on one line. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
