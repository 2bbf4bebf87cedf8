import { z } from 'zod/v3';

import { classifyStatus, type HttpResponse, isSuccess, sendRequest } from '@/lib/sync/http';
import { createFormBody } from '@/lib/sync/httpBody';
import type { OAuthProvider } from '@/lib/sync/oauth/provider';
import { SyncError } from '@/lib/sync/syncError';
import type { Fetch } from '@/types/network';

const tokenResponseSchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().min(1),
  expires_in: z.number(),
});

export interface TokenGrant {
  tokens: { accessToken: string; refreshToken: string; expiresAt: number };
  /** Holds the tokens, so it must not be quoted in an error. */
  response: HttpResponse;
}

export async function requestTokens(
  fetch: Fetch,
  provider: OAuthProvider,
  grantParameters: Record<string, string>,
): Promise<TokenGrant> {
  const response = await sendRequest(fetch, {
    method: 'POST',
    url: provider.tokenUrl,
    body: createFormBody({
      ...provider.tokenParameters,
      ...grantParameters,
      client_id: provider.keys.clientId,
      client_secret: provider.keys.clientSecret,
    }),
  });
  provider.validateTokenResponse?.(response);

  const body = tokenResponseSchema.safeParse(response.json).data;
  if (!isSuccess(response) || body === undefined) {
    throw new SyncError(
      classifyStatus(response.status) === 'retry' ? 'retry' : 'reconnect',
      `No tokens for grant_type = ${grantParameters.grant_type}, status = ${response.status}`,
    );
  }
  const tokens = {
    accessToken: body.access_token,
    refreshToken: body.refresh_token,
    expiresAt: Date.now() + body.expires_in * 1000,
  };
  return { tokens, response };
}
