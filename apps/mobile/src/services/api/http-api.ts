import {
  ApiError,
  Unreachable,
  type Api,
  type ApiRequest
} from '@/services/api/api';
import { errorReplySchema } from '@ironcue/domain/api';
import { create, type AxiosResponse } from 'axios';

const TIMEOUT_MS = 20_000;

function refusalOf({ status, data, headers }: AxiosResponse): Error {
  const reply = errorReplySchema.safeParse(data);

  return reply.success
    ? new ApiError(
        status,
        reply.data.error,
        Number(headers['retry-after']) || undefined
      )
    : new Unreachable(`Something other than our server answered ${status}.`);
}

export function createHttpApi(baseUrl: string): Api {
  const client = create({ baseURL: baseUrl, validateStatus: null });

  return {
    async request<Reply>({
      method,
      path,
      query,
      body,
      token,
      signal,
      timeoutMs = TIMEOUT_MS,
      reply
    }: ApiRequest<Reply>) {
      const response = await client
        .request({
          method,
          url: path,
          params: query,
          data: body,
          signal,
          timeout: timeoutMs,
          headers: token ? { Authorization: `Bearer ${token}` } : {}
        })
        .catch((error: Error) => {
          // Not kept as the cause: axios's error holds the token and the body.
          throw new Unreachable(error.message);
        });

      if (response.status < 200 || response.status >= 300) {
        throw refusalOf(response);
      }

      const parsed = reply?.safeParse(response.data);
      const isPage = String(response.headers['content-type']).includes('html');

      if (isPage || parsed?.success === false) {
        throw new Unreachable('The reply did not come from our server.');
      }

      return parsed?.data as Reply;
    }
  };
}
