import { isOAuthRedirect } from '@/lib/sync/oauth/redirectUri';

/** Android delivers a sign-in's redirect to the router too. Null leaves the current screen open. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isOAuthRedirect(path)) return path;
  return initial ? '/apps-devices' : null;
}
