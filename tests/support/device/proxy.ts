import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '@/dev/backend/addresses';

import { createGrpcForwarder, createHttpForwarder, type ProxyTarget } from './request-forwarding';

const HTTP2_PREFACE = 'PRI * HTTP/2.0';

export interface Proxy {
  port: number;
  close(): void;
}

/** Starts a loopback proxy in front of one emulator. While offline, it destroys every connection. */
export async function startProxy(target: ProxyTarget): Promise<Proxy> {
  const httpForwarder = createHttpForwarder(target);
  const grpcForwarder = createGrpcForwarder(target);
  const sockets = new Set<Socket>();
  const destroySockets = () => sockets.forEach((socket) => socket.destroy());

  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    socket.once('readable', () => {
      const firstChunk: Buffer | null = socket.read();
      if (firstChunk === null || !target.network.isOnline()) return socket.destroy();
      socket.unshift(firstChunk);
      const forwarder = firstChunk.toString().startsWith(HTTP2_PREFACE) ? grpcForwarder : httpForwarder;
      return forwarder.emit('connection', socket);
    });
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const unsubscribe = target.network.subscribeToConnectivity((isOnline) => {
    if (!isOnline) destroySockets();
  });

  return {
    port: (server.address() as AddressInfo).port,
    close() {
      unsubscribe();
      server.close();
      destroySockets();
    },
  };
}
