import { pipeline, type Readable } from "node:stream";
import { constants, createGzip } from "node:zlib";
import { noop } from "es-toolkit";
import type { ServerContext } from "@/context";
import { openCsvStream } from "@/export/csvStream";
import { getExportSummary, loadSelection } from "@/export/queries";
import { exportCsvRoute, getExportSummaryRoute } from "@/export/routes";
import { acceptsGzip } from "@/http/compression";
import { createRouter } from "@/http/router";

/** The default level is slower than COPY. */
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: 64 * 1024 };

/** Errors of `stream` reach the returned stream. */
function compressStream(stream: Readable): Readable {
  return pipeline(stream, createGzip(GZIP_OPTIONS), noop);
}

export function createExportRouter({ db, exportPool }: ServerContext) {
  return createRouter()
    .openapi(getExportSummaryRoute, async (c) =>
      c.json(await getExportSummary(db, c.req.valid("query")), 200),
    )
    .openapi(exportCsvRoute, async (c) => {
      const selection = await loadSelection(db, c.req.valid("query"));
      c.header("Content-Type", "text/csv; charset=utf-8");
      c.header("Content-Disposition", 'attachment; filename="neritic-export.csv"');

      let stream = openCsvStream(exportPool, selection);
      if (acceptsGzip(c)) {
        c.header("Content-Encoding", "gzip");
        stream = compressStream(stream);
      }
      return c.body(ReadableStream.from(stream));
    });
}
