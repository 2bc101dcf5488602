import { MINUTE_MS } from '@/domain/common/time';
import type { Clock } from '@/functions/src/services/types';

import type { AirwallexConfig } from './config';
import { parseTimestamp, type Page } from './resources';

const API_VERSION = '2026-08-21';
const PAGE_SIZE = 200;
/** A token this close to its expiry could expire while a request is in flight. */
const TOKEN_EXPIRY_MARGIN_MS = MINUTE_MS;

export class AirwallexError extends Error {
  constructor(
    path: string,
    readonly status: number,
    readonly code: string,
  ) {
    super(`Airwallex answered ${path} with status ${status} and code ${code}`);
    this.name = 'AirwallexError';
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof AirwallexError && codes.includes(error.code);
}

async function readErrorCode(response: Response): Promise<string> {
  // A proxy's error page is not JSON.
  const body: { code?: string } = await response.json().catch(() => ({}));
  return body.code ?? 'unknown';
}

/** Sends authenticated requests to Airwallex's payment acceptance API, `/api/v1/pa`. */
export function createHttpClient(getConfig: () => AirwallexConfig, clock: Clock) {
  let session: { token: string; expiresAt: Date } | undefined;
  let pendingLogin: Promise<string> | undefined;

  async function send<T>(path: string, init: RequestInit & { headers: Record<string, string> }) {
    const { apiUrl, requestTimeoutMs } = getConfig();
    const response = await fetch(`${apiUrl}/api/v1${path}`, {
      ...init,
      headers: {
        ...init.headers,
        'content-type': 'application/json',
        'x-api-version': API_VERSION,
      },
      signal: AbortSignal.timeout(requestTimeoutMs),
    });
    if (!response.ok) {
      throw new AirwallexError(path, response.status, await readErrorCode(response));
    }
    return (await response.json()) as T;
  }

  async function logIn(): Promise<string> {
    const { clientId, apiKey } = getConfig();
    const { token, expires_at } = await send<{ token: string; expires_at: string }>(
      '/authentication/login',
      { method: 'POST', headers: { 'x-client-id': clientId, 'x-api-key': apiKey } },
    );
    session = { token, expiresAt: parseTimestamp(expires_at) };
    return token;
  }

  /** Concurrent requests share one login, because Airwallex allows only 100 a minute. */
  async function getToken(): Promise<string> {
    if (session && session.expiresAt.getTime() - clock.now().getTime() > TOKEN_EXPIRY_MARGIN_MS) {
      return session.token;
    }
    pendingLogin ??= logIn().finally(() => {
      pendingLogin = undefined;
    });
    return pendingLogin;
  }

  async function sendAuthenticated<T>(path: string, init: RequestInit): Promise<T> {
    const sendWithToken = (token: string) =>
      send<T>(`/pa${path}`, { ...init, headers: { authorization: `Bearer ${token}` } });

    const token = await getToken();
    try {
      return await sendWithToken(token);
    } catch (error) {
      if (!(error instanceof AirwallexError && error.status === 401)) throw error;
      if (session?.token === token) session = undefined;
      return sendWithToken(await getToken());
    }
  }

  function get<T>(path: string): Promise<T> {
    return sendAuthenticated(path, { method: 'GET' });
  }

  function post<T>(path: string, body: object): Promise<T> {
    return sendAuthenticated(path, { method: 'POST', body: JSON.stringify(body) });
  }

  /** Follows `has_more`. An item created meanwhile shifts the pages, so repeats are dropped. */
  async function listAll<T extends { id: string }>(path: string, filter: Record<string, string>) {
    const itemsById = new Map<string, T>();
    for (let pageIndex = 0, hasMore = true; hasMore; pageIndex += 1) {
      const paging = { page_num: String(pageIndex), page_size: String(PAGE_SIZE) };
      const page = await get<Page<T>>(`${path}?${new URLSearchParams({ ...filter, ...paging })}`);
      for (const item of page.items ?? []) itemsById.set(item.id, item);
      hasMore = page.has_more;
    }
    return [...itemsById.values()];
  }

  return { get, post, listAll };
}
