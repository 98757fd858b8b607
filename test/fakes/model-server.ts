import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { listenOnPort } from '@wardroom/server/infrastructure/http/listen';
import { onTestFinished } from 'vitest';

/** A loopback Chat Completions endpoint for the current test. `writeResponse` writes each response. */
export async function startModelServer(writeResponse) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { url: path, headers } = request;
    requests.push({ path, headers, body: await json(request), response });
    writeResponse(response);
  });
  const port = await listenOnPort(server, 0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${port}`, requests };
}

/** Streams one server-sent event for each choice, and leaves the response open. */
export function sendChunks(response, choices) {
  response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  for (const choice of choices) {
    const chunk = { object: 'chat.completion.chunk', choices: [{ index: 0, ...choice }] };
    response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  }
  return response;
}

export function sendCompletion(response, choice) {
  const choices = [{ index: 0, finish_reason: 'stop', ...choice }];
  response.writeHead(200, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify({ object: 'chat.completion', choices }));
}
