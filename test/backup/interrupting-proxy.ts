import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback proxy in front of a test's own server, which can interrupt a request body. */
export async function startInterruptingProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const clientSockets = new Set<Socket>();
  let interruption: { remainingByteCount: number; run: () => unknown } | null = null;

  const proxy = createServer((clientSocket) => {
    const serverSocket = connect(Number(port), hostname);
    const closeBoth = () => [clientSocket, serverSocket].forEach((socket) => socket.destroy());
    for (const socket of [clientSocket, serverSocket])
      socket.on('error', closeBoth).on('close', closeBoth);
    clientSockets.add(clientSocket);
    serverSocket.pipe(clientSocket);
    clientSocket.on('data', (chunk) => {
      serverSocket.write(chunk.subarray(0, interruption?.remainingByteCount));
      if (!interruption) return;
      interruption.remainingByteCount -= chunk.length;
      if (interruption.remainingByteCount > 0) return;
      clientSocket.pause();
      interruption.run();
      interruption = null;
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const dropConnections = () => clientSockets.forEach((socket) => socket.destroy());
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    dropConnections,
    /** Forwards `byteCount` more request bytes, then stalls that request and calls `run`. */
    interruptAfter(byteCount: number, run: () => unknown) {
      interruption = { remainingByteCount: byteCount, run };
    },
    stop() {
      dropConnections();
      proxy.close();
    },
  };
}
