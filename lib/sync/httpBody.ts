import { sum } from 'd3-array';

export interface HttpBody {
  contentType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

interface MultipartPart {
  headers: Record<string, string>;
  content: string | Uint8Array;
}

export function createJsonBody(value: unknown): HttpBody {
  return { contentType: 'application/json', content: JSON.stringify(value) };
}

export function createFormBody(fields: Record<string, string>): HttpBody {
  return {
    contentType: 'application/x-www-form-urlencoded',
    content: new URLSearchParams(fields).toString(),
  };
}

function concatenateChunks(chunks: (string | Uint8Array)[]): Uint8Array<ArrayBuffer> {
  const encoder = new TextEncoder();
  const arrays = chunks.map((chunk) => (typeof chunk === 'string' ? encoder.encode(chunk) : chunk));
  const bytes = new Uint8Array(sum(arrays, (array) => array.length));
  let offset = 0;
  for (const array of arrays) {
    bytes.set(array, offset);
    offset += array.length;
  }
  return bytes;
}

/**
 * React Native's `FormData` cannot hold bytes from memory, so the body is assembled here.
 * `boundary` must not occur in any part: pass a new UUID.
 */
export function createMultipartBody(
  subtype: 'form-data' | 'related',
  boundary: string,
  parts: MultipartPart[],
): HttpBody {
  const chunks = parts.flatMap(({ headers, content }) => [
    `--${boundary}\r\n`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
    '\r\n',
    content,
    '\r\n',
  ]);
  return {
    contentType: `multipart/${subtype}; boundary=${boundary}`,
    content: concatenateChunks([...chunks, `--${boundary}--\r\n`]),
  };
}
