import { Refusal } from '@ironcue/domain/problems';
import type { Request, Response } from 'express';
import { finished } from 'node:stream';
import type { z } from 'zod';

/** Who a bearer token belongs to. */
export interface Caller {
  userId: string;
  signInId: string;
}

/** Throws the `unauthorized` refusal for a missing, unknown or ended token. */
export type Authenticate = (token: string | undefined) => Promise<Caller>;

interface Contract<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Reply = unknown
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  reply?: z.ZodType<Reply>;
  /** By default 200, or 204 for a route without a reply. */
  status?: number;
}

interface Input<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  /** The network address, for rate limits. */
  address: string;
  /** For slow work: aborts once the caller has hung up. */
  whileWaiting(): AbortSignal;
}

/** One declaration serves Express and the OpenAPI document. */
export interface Route extends Contract {
  signedIn: boolean;
  run(request: Request, authenticate: Authenticate): Promise<unknown>;
}

function untilClosed(response: Response): AbortSignal {
  const controller = new AbortController();

  finished(response, () => controller.abort());

  return controller.signal;
}

function readInput<Params, Query, Body>(
  contract: Contract<Params, Query, Body>,
  request: Request
): Input<Params, Query, Body> {
  // Express leaves a body that is absent or not sent as JSON undefined.
  if (request.body === undefined && contract.body?.safeParse(undefined).error) {
    throw new Refusal('malformed');
  }

  return {
    params: contract.params?.parse(request.params) as Params,
    query: contract.query?.parse(request.query) as Query,
    body: contract.body?.parse(request.body) as Body,
    address: request.ip ?? '',
    whileWaiting: () => untilClosed(request.res!)
  };
}

export function route<Params, Query, Body, Reply = void>(
  contract: Contract<Params, Query, Body, Reply>,
  handle: (
    input: Input<Params, Query, Body> & { caller: Caller }
  ) => Promise<NoInfer<Reply>>
): Route {
  return {
    ...contract,
    signedIn: true,
    async run(request, authenticate) {
      const token = /^Bearer (\S+)$/i.exec(
        request.get('authorization') ?? ''
      )?.[1];
      const caller = await authenticate(token);

      return handle({ ...readInput(contract, request), caller });
    }
  };
}

export function publicRoute<Params, Query, Body, Reply = void>(
  contract: Contract<Params, Query, Body, Reply>,
  handle: (input: Input<Params, Query, Body>) => Promise<NoInfer<Reply>>
): Route {
  return {
    ...contract,
    signedIn: false,
    run: async request => handle(readInput(contract, request))
  };
}

export function successStatus({ status, reply }: Route): number {
  return status ?? (reply ? 200 : 204);
}
