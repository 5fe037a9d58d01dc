import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a server and the tests' PostgreSQL, to lose the database at a chosen statement. */
export async function startRelay(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let fatalStatement;
  let isDown = false;
  function cutAll() {
    isDown = true;
    for (const socket of sockets) socket.destroy();
  }

  const relay = createServer(client => {
    if (isDown) return client.resetAndDestroy();
    const database = connect(Number(port), hostname);
    for (const [socket, other] of [
      [client, database],
      [database, client],
    ]) {
      sockets.add(socket.setNoDelay());
      socket.on('error', () => {}).pipe(other);
      socket.on('close', () => {
        sockets.delete(socket);
        other.destroy();
      });
    }
    client.on('data', bytes => {
      if (fatalStatement && bytes.includes(fatalStatement)) cutAll();
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;

  return {
    url: url.href,
    /** The statement is passed on, but gets no answer. */
    failAt: statement => (fatalStatement = statement),
    mend() {
      fatalStatement = undefined;
      isDown = false;
    },
    close() {
      cutAll();
      relay.close();
    },
  };
}
