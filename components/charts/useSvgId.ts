import { useId } from 'react';

/** An id that no other mounted element has, limited to the characters that `url(#id)` accepts. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
