import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { type EmulatorPorts, HOST } from '../environments';

/**
 * - `open`: traffic passes.
 * - `cut`: connections are closed, new ones included.
 * - `stalled`: connections stay open, and their traffic is held until the state is `open`.
 * - `requestsOnly`: requests pass, and responses are held.
 */
export type NetworkState = 'open' | 'cut' | 'stalled' | 'requestsOnly';

interface Connection {
  client: Socket;
  upstream: Socket;
}

function applyState({ client, upstream }: Connection, state: NetworkState) {
  client.unpipe().pause();
  upstream.unpipe().pause();
  if (state === 'cut') client.destroy();
  if (state === 'open' || state === 'requestsOnly') client.pipe(upstream);
  if (state === 'open') upstream.pipe(client);
}

/** Starts a loopback TCP proxy in front of the emulators, for one client's traffic. */
export async function startNetworkProxy(targetPorts: EmulatorPorts) {
  const connections = new Set<Connection>();
  const controller = new AbortController();
  let state: NetworkState = 'open';

  function forwardConnection(client: Socket, targetPort: number) {
    const upstream = connect({ host: HOST, port: targetPort, noDelay: true });
    const connection = { client, upstream };
    connections.add(connection);
    for (const socket of [client, upstream]) socket.on('error', () => client.destroy());
    client.once('close', () => {
      upstream.destroy();
      connections.delete(connection);
    });
    applyState(connection, state);
  }

  async function startListener(targetPort: number) {
    const server = createServer({ noDelay: true }, client => forwardConnection(client, targetPort));
    server.listen({ host: HOST, port: 0, signal: controller.signal });
    await once(server, 'listening');
    return (server.address() as AddressInfo).port;
  }

  function setState(nextState: NetworkState) {
    state = nextState;
    for (const connection of connections) applyState(connection, state);
  }

  const ports: EmulatorPorts = {
    auth: await startListener(targetPorts.auth),
    firestore: await startListener(targetPorts.firestore),
    functions: await startListener(targetPorts.functions),
  };

  return {
    ports,
    setState,
    getState: () => state,
    close() {
      setState('cut');
      controller.abort();
    },
  };
}

/** Returns the controls of a phone's network; `reportConnection` informs the app. */
export function createNetworkControls(
  proxy: { setState(state: NetworkState): void },
  reportConnection: (isConnected: boolean) => Promise<void>,
) {
  const createControl = (state: NetworkState) => () => {
    proxy.setState(state);
    return reportConnection(state !== 'cut');
  };
  return {
    /** Airplane mode. */
    cut: createControl('cut'),
    /** The phone reports a connection that passes no traffic. */
    stall: createControl('stalled'),
    /** The server receives requests on established streams, and its responses are held. */
    holdResponses: createControl('requestsOnly'),
    restore: createControl('open'),
  };
}
