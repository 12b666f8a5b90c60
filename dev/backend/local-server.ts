import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import type { BackendAddresses } from './addresses';
import type { ReceivedMail } from './received-mail';

/** Values for the declarations in functions/src/platform/parameters.ts. */
export interface FunctionSettings {
  parameters?: Record<string, string>;
  secrets?: Record<string, string>;
}

export interface LocalServerOptions {
  addresses: BackendAddresses;
  onMessage?: (mail: ReceivedMail) => void;
}

/** A stand-in for an external service, with the settings that point Cloud Functions at it. */
export interface LocalServer extends FunctionSettings {
  stop(): Promise<void>;
}

export type LocalServerStarter = (options: LocalServerOptions) => Promise<LocalServer>;

export async function startHttpServer(
  host: string,
  port: number,
  handleRequest: RequestListener,
): Promise<LocalServer> {
  const server = createServer(handleRequest).listen(port, host);
  await once(server, 'listening');
  return {
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
