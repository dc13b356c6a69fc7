import axios from 'axios';
import type { Clock, Http } from './ports';

export const axiosHttp: Http = async ({ body, timeoutMs, ...request }) => {
  const { status, headers, data } = await axios.request<unknown>({
    ...request,
    data: body,
    timeout: timeoutMs,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });
  return { status, headers, body: data };
};

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
