import http from 'node:http';
import http2 from 'node:http2';
import { type Readable, Transform } from 'node:stream';

import { LOOPBACK_HOST } from '@/dev/backend/addresses';

import type { LoggedRequest, NetworkControls, ServiceName } from './network-controls';

export interface ProxyTarget {
  service: ServiceName;
  port: number;
  network: NetworkControls;
}

/** Gives REST ("documents:commit"), WebChannel ("Listen/channel") and gRPC ("Commit") the same names. */
function getOperationName(url: string): string {
  const pathname = url.replace(/(\/channel)?(\?.*)?$/, '');
  const name = pathname.split(/[/:]/).at(-1) ?? '';
  return name === 'batchGet' ? 'batchGetDocuments' : name.charAt(0).toLowerCase() + name.slice(1);
}

function logRequest({ service, network }: ProxyTarget, url: string, body: Readable): LoggedRequest {
  const request = { service, operation: getOperationName(url), body: '' };
  network.requests.push(request);
  body.on('data', (chunk) => {
    request.body += chunk;
  });
  return request;
}

function createPausableStream(network: NetworkControls): Transform {
  return new Transform({
    transform: (chunk, _encoding, callback) =>
      network.waitForResponseBarrier().then(() => callback(null, chunk)),
  });
}

function forwardHttpRequest(
  { port, network }: ProxyTarget,
  { method, url, headers }: http.IncomingMessage,
  loggedRequest: LoggedRequest,
  response: http.ServerResponse,
): http.ClientRequest {
  const upstream = http.request({ host: LOOPBACK_HOST, port, method, path: url, headers, agent: false });

  upstream.on('response', async (upstreamResponse) => {
    upstreamResponse.on('error', () => response.destroy());
    if (network.consumeDrop(loggedRequest)) return response.destroy();
    await network.waitForResponseBarrier();
    response.writeHead(upstreamResponse.statusCode ?? 502, {
      ...upstreamResponse.headers,
      connection: 'close',
    });
    return upstreamResponse.pipe(createPausableStream(network)).pipe(response);
  });
  upstream.on('error', () => response.destroy());
  response.on('close', () => upstream.destroy());
  return upstream;
}

/** Forwards Auth, callables, and Firestore as the React Native SDK speaks it. */
export function createHttpForwarder(target: ProxyTarget): http.Server {
  return http.createServer((request, response) => {
    const loggedRequest = logRequest(target, request.url ?? '/', request);
    const chunks: Buffer[] = [];
    request.on('data', (chunk) => chunks.push(chunk));
    // A matcher may test the body, so the request is forwarded only once it is complete.
    request.on('end', () => {
      if (target.service === 'functions' && target.network.isFailingCall(loggedRequest)) {
        response.writeHead(500, { 'content-type': 'application/json', connection: 'close' });
        response.end(JSON.stringify({ error: { status: 'INTERNAL', message: 'INTERNAL' } }));
      } else {
        forwardHttpRequest(target, request, loggedRequest, response).end(Buffer.concat(chunks));
      }
    });
  });
}

/** Forwards Firestore as the Node SDK speaks it. */
export function createGrpcForwarder(target: ProxyTarget): http2.Http2Server {
  const { port, network } = target;
  return http2.createServer().on('session', (session) => {
    const upstreamSession = http2.connect(`http://${LOOPBACK_HOST}:${port}`);
    upstreamSession.on('error', () => session.destroy());
    session.on('close', () => upstreamSession.destroy());

    session.on('stream', (stream, headers) => {
      const loggedRequest = logRequest(target, headers[':path'] ?? '/', stream);
      const upstream = upstreamSession.request(headers);
      let trailers: http2.IncomingHttpHeaders = {};

      upstream.on('trailers', (upstreamTrailers) => {
        trailers = upstreamTrailers;
      });
      upstream.on('response', async (responseHeaders) => {
        if (network.consumeDrop(loggedRequest)) return session.destroy();
        const body = upstream.pipe(createPausableStream(network));
        await network.waitForResponseBarrier();
        if (stream.destroyed || stream.closed) return;
        // A call that fails at once has its status in the headers, and no body or trailers.
        if ('grpc-status' in responseHeaders) return stream.respond(responseHeaders, { endStream: true });
        stream.respond(responseHeaders, { waitForTrailers: true });
        stream.on('wantTrailers', () => stream.sendTrailers(trailers));
        body.pipe(stream);
      });
      upstream.on('error', () => stream.destroy());
      stream.on('error', () => upstream.destroy());
      stream.on('close', () => upstream.destroy());
      stream.pipe(upstream);
    });
  });
}
