import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { listenOnLoopback, LOOPBACK_HOST } from "./network";

export type WebhookReceiver = {
  url: string;
  /** The parsed body of every request. */
  payloads: unknown[];
  /** Null leaves requests unanswered. */
  responseStatus: number | null;
  stop: () => void;
};

export async function startWebhookReceiver(): Promise<WebhookReceiver> {
  const server = createServer((request, response) => {
    void json(request).then((payload) => {
      receiver.payloads.push(payload);
      if (receiver.responseStatus !== null) response.writeHead(receiver.responseStatus).end();
    });
  });
  const receiver: WebhookReceiver = {
    url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
    payloads: [],
    responseStatus: 204,
    stop: () => server.close().closeAllConnections(),
  };
  return receiver;
}
