import { useState } from 'react';

import type { ParseResult } from '@/utils/parseInput';

interface OptionalNumberField {
  /** Null while the field is empty or invalid. */
  value: number | null;
  isChanged: boolean;
  /** Reveals the error, if any, and returns whether the field may be saved. */
  validate: () => boolean;
  /** For `TextField`. */
  inputProps: { value: string; error: string | undefined; onChangeText: (text: string) => void };
}

/** A field that may be left empty. A half-typed number is no error until `validate` is called. */
export function useOptionalNumberField(
  initialText: string,
  parseText: (text: string) => ParseResult,
): OptionalNumberField {
  const [text, setText] = useState(initialText);
  const [isValidated, setIsValidated] = useState(false);
  const result = text.trim() === '' ? undefined : parseText(text);
  return {
    value: result?.value ?? null,
    isChanged: text !== initialText,
    validate() {
      setIsValidated(true);
      return result?.error === undefined;
    },
    inputProps: {
      value: text,
      error: isValidated ? result?.error : undefined,
      onChangeText: setText,
    },
  };
}
