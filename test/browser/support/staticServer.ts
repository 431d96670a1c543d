import { createServer } from "node:http";
import sirv from "sirv";

/** Serves `directory` on a free loopback port, with index.html as the fallback for any route. */
export async function startStaticServer(directory) {
  const server = createServer(sirv(directory, { single: true, dev: true, etag: true }));
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
