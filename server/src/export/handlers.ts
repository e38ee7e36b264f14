import { pipeline, type Readable } from "node:stream";
import { constants, createGzip } from "node:zlib";
import { noop } from "es-toolkit";
import { accepts } from "hono/accepts";
import type { ServerContext } from "@/context";
import { openCopyStream } from "@/export/copyStream";
import { buildCopyStatements, getExportSummary } from "@/export/queries";
import { exportCsvRoute, getExportSummaryRoute } from "@/export/routes";
import { createRouter } from "@/http/router";

/** The default level of Hono's `compress` is slower than COPY. Errors reach the returned stream. */
function compressFast(stream: Readable): Readable {
  return pipeline(stream, createGzip({ level: constants.Z_BEST_SPEED }), noop);
}

export function createExportRouter({ db, exportPool }: ServerContext) {
  return createRouter()
    .openapi(getExportSummaryRoute, async (c) =>
      c.json(await getExportSummary(db, c.req.valid("query")), 200),
    )
    .openapi(exportCsvRoute, async (c) => {
      const copyStatements = await buildCopyStatements(db, c.req.valid("query"));
      c.header("Content-Type", "text/csv; charset=utf-8");
      c.header("Content-Disposition", 'attachment; filename="neritic-export.csv"');

      let stream = openCopyStream(exportPool, copyStatements);
      if (accepts(c, { header: "Accept-Encoding", supports: ["gzip"], default: "" })) {
        c.header("Content-Encoding", "gzip");
        stream = compressFast(stream);
      }
      return c.body(ReadableStream.from(stream));
    });
}
