import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { Subject } from 'rxjs';
import { errorStatuses, isErrorCode, type ErrorCode } from '@chulgo/domain';
import { noteServerTime } from './clock';
import { failureSchema, type Failure } from './failure';

const timeoutMs = 10_000;
const apiCodes = Object.keys(errorStatuses).filter(isErrorCode);
// A proxy's own 401 or 404 says nothing about the session or the row.
const proxyCodes: ErrorCode[] = ['too_large', 'rate_limited'];

export type Answer<Data> =
  | { data: Data; error?: undefined }
  | { error: Failure; data?: undefined };

function numberHeader({ headers }: AxiosResponse, name: string) {
  return Number(headers[name]) || undefined;
}

function refusalIn(response: AxiosResponse, fromApi: boolean): Failure {
  const byStatus = (fromApi ? apiCodes : proxyCodes).find(
    code => errorStatuses[code] === response.status,
  );
  return {
    code: byStatus ?? 'unavailable',
    ...failureSchema.safeParse(response.data).data,
    retryAfterSeconds: numberHeader(response, 'retry-after'),
  };
}

/** Lists are joined with commas, and empty values are left out. */
function queryString(params: Record<string, unknown>): string {
  return Object.entries(params)
    .map(([name, value]) => [name, encodeURIComponent(String(value ?? ''))])
    .filter(([, value]) => value !== '')
    .map(pair => pair.join('='))
    .join('&');
}

/** The app's one axios instance, and the session's token. */
export function createClient(apiUrl: string) {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: timeoutMs,
    paramsSerializer: queryString,
    validateStatus: () => true,
  });
  const outcomes = new Subject<Failure['code'] | 'ok'>();
  let authorization: string | undefined;

  async function exchange<Data>(
    call: AxiosRequestConfig,
  ): Promise<Answer<Data>> {
    const sentAt = performance.now();
    try {
      const response = await http.request<Data>(call);
      // Every answer of the API is stamped. One that isn't came from something in between.
      const stamp = numberHeader(response, 'x-server-time');
      if (stamp) {
        noteServerTime(stamp, performance.now() - sentAt);
      }
      return stamp && response.status < 300
        ? { data: response.data }
        : { error: refusalIn(response, Boolean(stamp)) };
    } catch (error) {
      return {
        error: { code: axios.isAxiosError(error) ? 'offline' : 'internal' },
      };
    }
  }

  return {
    /** How each call ended. The connection and the session follow it. */
    outcomes: outcomes.asObservable(),
    authorization: () => authorization,

    setToken(token: string | null) {
      authorization = token ? `Bearer ${token}` : undefined;
      http.defaults.headers.common.Authorization = authorization;
    },

    /** A call for a session that the app has left. How it ends says nothing about the present one. */
    sendAs: (Authorization: string, call: AxiosRequestConfig) =>
      exchange({ ...call, headers: { Authorization } }),

    async send<Data>(call: AxiosRequestConfig): Promise<Answer<Data>> {
      const sentAs = authorization;
      const answer = await exchange<Data>(call);
      if (sentAs && sentAs !== authorization) {
        // That session is over, and its answers must not reach the next one.
        return { error: { code: 'unauthenticated' } };
      }
      outcomes.next(answer.error?.code ?? 'ok');
      return answer;
    },
  };
}

export type Client = ReturnType<typeof createClient>;
