import { type ApiErrorBody, apiErrorSchema } from '@flatshare/contract';
import NetInfo from '@react-native-community/netinfo';
import axios, { AxiosError, isAxiosError } from 'axios';
import { toPhotoForm } from '../device/photo-files';
import { SERVER_URL } from '../device/server-address';
import { t } from '../locales';
import { endSession, useSessionStore } from '../stores/session';
import { showToast } from '../utils/toast';

export const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

export const api = axios.create({
  baseURL: `${SERVER_URL}/api`,
  timeout: REQUEST_TIMEOUT_MS,
});

function getAuthorization(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

api.interceptors.request.use((config) => {
  config.headers.Authorization = getAuthorization();
  return config;
});

api.interceptors.response.use(undefined, async (error: AxiosError) => {
  const sent = error.config?.headers.Authorization;
  // A late refusal of an earlier session's token must not end this one.
  if (error.response?.status === 401 && sent && sent === getAuthorization()) {
    await endSession();
  }
  if (!error.response && !axios.isCancel(error)) void NetInfo.refresh();
  throw error;
});

export function toServerUrl(path: string): string {
  return path.startsWith('/') ? `${SERVER_URL}${path}` : path;
}

/** `status` is absent when the server did not answer. `message` is fit to show. */
export type ApiProblem = ApiErrorBody & { status?: number };

export function toApiProblem(error: unknown): ApiProblem {
  const unknown = { code: 'unknown', message: t('common.problem.unknown') };
  if (!isAxiosError(error)) return unknown;
  if (error.response) {
    const body = apiErrorSchema.safeParse(error.response.data).data;
    return { ...(body ?? unknown), status: error.response.status };
  }
  const isTimeout =
    error.code === AxiosError.ECONNABORTED ||
    error.code === AxiosError.ETIMEDOUT;
  const code = isTimeout ? 'timeout' : 'offline';
  return { code, message: t(`common.problem.${code}`) };
}

/** For a mutation's `onError`. */
export function showProblem(error: Error): void {
  showToast({ message: toApiProblem(error).message });
}

export async function postPhoto<Reply>({
  path,
  uri,
  params,
  onProgress,
}: {
  path: string;
  uri: string;
  params?: Record<string, string>;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}): Promise<Reply> {
  const { data } = await api.post<Reply>(path, await toPhotoForm(uri), {
    params,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return data;
}
