import type { FakeRequest } from '@/dev/sync/fakeApi';

const HEADER_TERMINATOR = '\r\n\r\n';

interface ParsedPart {
  /** The form field's name, or null in a `multipart/related` body. */
  name: string | null;
  bytes: Uint8Array;
  text: string;
}

/** Returns no parts unless the body is delimited by the boundary in its Content-Type header. */
export function parseMultipart({ headers, bytes }: FakeRequest): ParsedPart[] {
  const boundary = headers['content-type']?.match(/^multipart\/.+; boundary=(.+)$/)?.[1];
  if (boundary === undefined) return [];

  // One character for each byte, so that binary content survives the string operations.
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  const sections = `\r\n${binaryText}`.split(`\r\n--${boundary}`);
  if (!sections[sections.length - 1].startsWith('--')) return [];

  return sections.slice(1, -1).map((section) => {
    const contentIndex = section.indexOf(HEADER_TERMINATOR) + HEADER_TERMINATOR.length;
    const content = Uint8Array.from(section.slice(contentIndex), (text) => text.charCodeAt(0));
    return {
      name: section.slice(0, contentIndex).match(/; name="([^"]+)"/)?.[1] ?? null,
      bytes: content,
      text: new TextDecoder().decode(content),
    };
  });
}
