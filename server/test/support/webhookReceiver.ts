import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { listenOnLoopback, LOOPBACK_HOST } from "../../dev/network";

export async function startWebhookReceiver() {
  const server = createServer(async (request, response) => {
    receiver.payloads.push(await json(request));
    if (receiver.responseStatus !== null) response.writeHead(receiver.responseStatus).end();
  });
  const receiver = {
    url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
    payloads: [],
    /** Null leaves requests unanswered. */
    responseStatus: 204,
    stop: () => server.close().closeAllConnections(),
  };
  return receiver;
}
