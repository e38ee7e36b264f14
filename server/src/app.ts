import type { OpenAPIHono } from "@hono/zod-openapi";
import { cors } from "hono/cors";
import { secureHeaders } from "hono/secure-headers";
import { createAlertsRouter } from "@/alerts/handlers";
import { createAnnotationsRouter } from "@/annotations/handlers";
import { createBuoysRouter } from "@/buoys/handlers";
import type { ServerContext } from "@/context";
import { RequestError } from "@/errors";
import { createExportRouter } from "@/export/handlers";
import { createHealthRouter } from "@/health";
import { compressJsonResponses } from "@/http/compression";
import { createErrorHandler } from "@/http/errorHandler";
import { limitBodySize, rejectUnknownHosts, rejectWebPages, requireToken } from "@/http/guards";
import { logRequests } from "@/http/requestLogger";
import { createRouter } from "@/http/router";
import { createImportReportsRouter } from "@/importReports/handlers";
import { createReadingsRouter } from "@/readings/handlers";
import { createSettingsRouter } from "@/settings/handlers";
import { createSourcesRouter } from "@/sources/handlers";
import { createSyncRouter } from "@/sync/handlers";
import { createTrajectoriesRouter } from "@/trajectories/handlers";
import { createTrendsRouter } from "@/trends/handlers";

const ROUTER_FACTORIES = [
  createSourcesRouter,
  createImportReportsRouter,
  createSyncRouter,
  createSettingsRouter,
  createBuoysRouter,
  createReadingsRouter,
  createTrendsRouter,
  createTrajectoriesRouter,
  createAnnotationsRouter,
  createAlertsRouter,
  createExportRouter,
];

/** Only web pages of `allowedOrigins` can use the API. */
export function createApp(context: ServerContext, allowedOrigins: string[] = []): OpenAPIHono {
  const { config, logger } = context;
  const app = createRouter();
  app.onError(createErrorHandler(logger));
  app.use(logRequests(logger), secureHeaders({ strictTransportSecurity: false }));
  app.route("/", createHealthRouter(context));

  app.use(rejectWebPages(allowedOrigins));
  // `cors` converts every response body to a stream, even when it allows no origin.
  if (allowedOrigins.length > 0) {
    app.use(cors({ origin: allowedOrigins, exposeHeaders: ["ETag"], maxAge: 600 }));
  }
  app.use(
    config.API_TOKEN ? requireToken(config.API_TOKEN) : rejectUnknownHosts(config.ALLOWED_HOSTS),
    limitBodySize(),
    compressJsonResponses(),
  );
  for (const createFeatureRouter of ROUTER_FACTORIES) app.route("/", createFeatureRouter(context));
  app.all("*", () => {
    throw new RequestError("not_found", "This address isn’t part of the Neritic API.");
  });
  return app;
}
