import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FakeApi, FakeRequest, FakeResponse } from '@/dev/sync/fakeApi';
import type { Fetch, FetchOptions, FetchResponse, NetworkMonitor } from '@/types/network';
import type { DestinationId } from '@/types/sync';

/** `loseResponse` fails a write after the service has applied it. The others fail every request before. */
export type NetworkFault = 'fail' | 'hang' | 'loseResponse' | 'captivePortal' | 'redirect';

interface FakeNetworkState {
  isAirplaneMode: boolean;
  faults: Partial<Record<DestinationId, NetworkFault | null>>;
}

export interface FakeNetwork extends NetworkMonitor {
  store: StoreApi<FakeNetworkState>;
  /** Reaches the fake APIs and nothing else. */
  fetch: Fetch;
  setAirplaneMode(isAirplaneMode: boolean): void;
  setFault(destination: DestinationId, fault: NetworkFault | null): void;
}

function toFakeRequest(url: string, { method, headers, body = '' }: FetchOptions): FakeRequest {
  return {
    method,
    url: new URL(url),
    headers: Object.fromEntries(
      Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
    ),
    bytes: typeof body === 'string' ? new TextEncoder().encode(body) : body,
    text: typeof body === 'string' ? body : new TextDecoder().decode(body),
  };
}

function toFetchResponse({ status, body = '', headers = {} }: FakeResponse): FetchResponse {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return {
    status,
    headers: { get: (name) => headers[name.toLowerCase()] ?? null },
    text: async () => text,
  };
}

async function deliverRequest(
  api: FakeApi,
  request: FakeRequest,
  fault: NetworkFault | null,
): Promise<FakeResponse> {
  switch (fault) {
    case null:
      return api.handleRequest(request);
    case 'fail':
      return { status: 503, body: 'Service Unavailable' };
    case 'hang':
      return new Promise(() => undefined);
    case 'loseResponse':
      if (request.method === 'GET') return api.handleRequest(request);
      await api.handleRequest(request);
      throw new TypeError('The network connection was lost');
    case 'captivePortal':
      return { status: 200, body: '<html><body>Accept the terms to use this Wi-Fi</body></html>' };
    case 'redirect':
      return { status: 302, headers: { location: 'https://portal.invalid/' } };
  }
}

export function createFakeNetwork(apis: readonly FakeApi[]): FakeNetwork {
  const store = createStore<FakeNetworkState>(() => ({ isAirplaneMode: false, faults: {} }));

  return {
    store,
    isOnline: async () => !store.getState().isAirplaneMode,
    subscribe: (listener) =>
      store.subscribe(({ isAirplaneMode }, previous) => {
        if (isAirplaneMode !== previous.isAirplaneMode) listener(!isAirplaneMode);
      }),
    setAirplaneMode: (isAirplaneMode) => store.setState({ isAirplaneMode }),
    setFault: (destination, fault) =>
      store.setState(({ faults }) => ({ faults: { ...faults, [destination]: fault } })),

    async fetch(url, options) {
      const { isAirplaneMode, faults } = store.getState();
      const request = toFakeRequest(url, options);
      const api = apis.find(({ host }) => host === request.url.host);
      if (isAirplaneMode || api === undefined) {
        throw new TypeError(`Unable to resolve host ${request.url.host}`);
      }
      return toFetchResponse(await deliverRequest(api, request, faults[api.destination] ?? null));
    },
  };
}
