import type { ExpoPushErrorReceipt, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { LOOPBACK_HOST } from './addresses';
import { type LocalServer, type LocalServerOptions, startHttpServer } from './local-server';
import type { PushTokenBehaviour, ReceivedPush } from './received-pushes';

const ACCESS_TOKEN = 'local-push-access-token';
const MAX_MESSAGE_COUNT = 100;

function hasBehaviour({ to }: ReceivedPush, behaviour: PushTokenBehaviour): boolean {
  return to.includes(`[${behaviour}-`);
}

function createError(error: 'DeviceNotRegistered' | 'MessageRateExceeded'): ExpoPushErrorReceipt {
  return { status: 'error', message: error, details: { error } };
}

function readBody(request: IncomingMessage): Promise<unknown> {
  return json(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function sendFailure(response: ServerResponse, status: number, code: string, details?: object): void {
  sendJson(response, status, { errors: [{ code, message: code, details }] });
}

function listTokensByProject(messages: ReceivedPush[]): Record<string, string[]> {
  const tokensByProject: Record<string, string[]> = {};
  for (const message of messages) {
    const project = hasBehaviour(message, 'foreign') ? '@other/app' : '@local/peerlight';
    (tokensByProject[project] ??= []).push(message.to);
  }
  return tokensByProject;
}

/** Serves Expo's push API on loopback, and lists the accepted messages at `GET /messages?token=…`. */
export async function startPushServer({ addresses }: LocalServerOptions): Promise<LocalServer> {
  const serverUrl = `http://${LOOPBACK_HOST}:${addresses.ports.push}`;
  const acceptedMessages: ReceivedPush[] = [];
  const receiptsById = new Map<string, ExpoPushReceipt>();
  const failedTokens = new Set<string>();

  function consumeFirstFailure(message: ReceivedPush, behaviour: PushTokenBehaviour): boolean {
    if (!hasBehaviour(message, behaviour) || failedTokens.has(message.to)) return false;
    failedTokens.add(message.to);
    return true;
  }

  function createTicket(message: ReceivedPush): ExpoPushTicket {
    if (hasBehaviour(message, 'unregistered')) return createError('DeviceNotRegistered');
    if (consumeFirstFailure(message, 'throttled')) return createError('MessageRateExceeded');

    const id = randomUUID();
    acceptedMessages.push(message);
    if (hasBehaviour(message, 'uninstalled')) receiptsById.set(id, createError('DeviceNotRegistered'));
    else if (!hasBehaviour(message, 'delayed')) receiptsById.set(id, { status: 'ok' });
    return { status: 'ok', id };
  }

  function handleSend(messages: ReceivedPush[], response: ServerResponse): void {
    if (messages.some((message) => hasBehaviour(message, 'unresponsive'))) return;

    const tokensByProject = listTokensByProject(messages);
    if (messages.length > MAX_MESSAGE_COUNT) {
      sendFailure(response, 400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    } else if (Object.keys(tokensByProject).length > 1) {
      sendFailure(response, 400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', tokensByProject);
    } else if (messages.some((message) => hasBehaviour(message, 'invalid'))) {
      sendFailure(response, 400, 'VALIDATION_ERROR');
    } else if (messages.some((message) => consumeFirstFailure(message, 'unavailable'))) {
      sendFailure(response, 503, 'INTERNAL_SERVER_ERROR');
    } else {
      sendJson(response, 200, { data: messages.map(createTicket) });
    }
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname, searchParams } = new URL(request.url ?? '/', serverUrl);
    if (pathname === '/messages') {
      const messages = acceptedMessages.filter(({ to }) => to === searchParams.get('token'));
      sendJson(response, 200, messages);
    } else if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      sendFailure(response, 401, 'UNAUTHORIZED');
    } else if (pathname === '/--/api/v2/push/send') {
      handleSend((await readBody(request)) as ReceivedPush[], response);
    } else if (pathname === '/--/api/v2/push/getReceipts') {
      const { ids } = (await readBody(request)) as { ids: string[] };
      sendJson(response, 200, { data: Object.fromEntries(ids.map((id) => [id, receiptsById.get(id)])) });
    } else {
      sendFailure(response, 404, 'NOT_FOUND');
    }
  }

  const server = await startHttpServer(LOOPBACK_HOST, addresses.ports.push, (request, response) => {
    handleRequest(request, response).catch((error: Error) => sendFailure(response, 400, error.message));
  });
  return {
    ...server,
    parameters: { PUSH_SERVICE_URL: serverUrl },
    secrets: { PUSH_ACCESS_TOKEN: ACCESS_TOKEN },
  };
}
