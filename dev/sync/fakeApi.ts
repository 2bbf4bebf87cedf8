import type { HttpMethod } from '@/types/network';
import type { DestinationId } from '@/types/sync';

export interface FakeRequest {
  method: HttpMethod;
  url: URL;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  bytes: Uint8Array;
  text: string;
}

export interface FakeResponse {
  status: number;
  /** A string is sent as it is, and anything else as JSON. */
  body?: unknown;
  /** Names are in lower case. */
  headers?: Record<string, string>;
}

/** A web service behind the fake `fetch`. */
export interface FakeApi {
  destination: DestinationId;
  host: string;
  handleRequest(request: FakeRequest): FakeResponse | Promise<FakeResponse>;
}

export function getBearerToken({ headers }: FakeRequest): string | null {
  return headers.authorization?.match(/^Bearer (.+)$/)?.[1] ?? null;
}
