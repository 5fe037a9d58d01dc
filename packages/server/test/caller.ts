import { createHash } from 'node:crypto';

/** Calls the API by plain paths, as a client of any release would. It throws on a refusal. */
export const callerOf = (url, token) => async (method, route, body) => {
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(url + route, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok)
    throw new Error(`${route}: ${response.status} ${await response.text()}`);
  return response.json();
};

/** The SHA-256 of each document's downloaded file, by its id. */
export async function fileHashes(url, token, documentIds) {
  const hashes = {};
  for (const id of documentIds) {
    const { links } = await callerOf(url, token)('POST', '/api/file-links', {
      documentIds: [id],
    });
    const bytes = await (await fetch(url + links[id])).arrayBuffer();
    hashes[id] = createHash('sha256').update(Buffer.from(bytes)).digest('hex');
  }
  return hashes;
}
