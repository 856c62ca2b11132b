import type {
  CodeRequest,
  TokenReply,
  TokenRequest,
} from '@flatshare/contract';
import { eraseDraftsOf } from '../stores/drafts';
import { beginSession, endSession } from '../stores/session';
import { api } from './client';
import { queryClient } from './query-client';

const SIGN_OUT_TIMEOUT_MS = 3000;

export async function requestCode(request: CodeRequest): Promise<void> {
  await api.post('auth/code', request);
}

export async function signIn(request: TokenRequest): Promise<void> {
  const { data } = await api.post<TokenReply>('auth/token', request);
  // A slow reply may have reached the cache after the last person signed out.
  queryClient.removeQueries();
  await beginSession(data.token);
}

/** The device forgets the account even if the server cannot be told. */
export async function signOut(): Promise<void> {
  await api
    .delete('auth/token', { timeout: SIGN_OUT_TIMEOUT_MS })
    .catch(() => undefined);
  await endSession();
}

export async function requestDeletion(profileId: string): Promise<void> {
  await api.post('deletion-request');
  await eraseDraftsOf(profileId);
  await endSession();
}
