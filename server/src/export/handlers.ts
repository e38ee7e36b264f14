import type { ServerContext } from "@/context";
import { getExportSummary, loadSelection } from "@/export/queries";
import { exportCsvRoute, getExportSummaryRoute } from "@/export/routes";
import { acceptsGzip } from "@/http/compression";
import { createRouter } from "@/http/router";

export function createExportRouter({ db, startExport }: ServerContext) {
  return createRouter()
    .openapi(getExportSummaryRoute, async (c) =>
      c.json(await getExportSummary(db, c.req.valid("query")), 200),
    )
    .openapi(exportCsvRoute, async (c) => {
      const selection = await loadSelection(db, c.req.valid("query"));
      c.header("Content-Type", "text/csv; charset=utf-8");
      c.header("Content-Disposition", 'attachment; filename="neritic-export.csv"');
      const shouldCompress = acceptsGzip(c);
      if (shouldCompress) c.header("Content-Encoding", "gzip");

      const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
      startExport({ selection, shouldCompress, destination: writable });
      return c.body(readable);
    });
}
