import type { ServerContext } from "@/context";
import { createRouter } from "@/http/router";
import { getImportReport, listImportProblems } from "@/importReports/queries";
import { getImportReportRoute, listImportProblemsRoute } from "@/importReports/routes";
import { getSourceRow } from "@/sources/queries";

export function createImportReportsRouter({ db }: ServerContext) {
  return createRouter()
    .openapi(getImportReportRoute, async (c) => {
      const source = await getSourceRow(db, c.req.valid("param").id);
      return c.json(await getImportReport(db, source.id, c.req.valid("query").buoyId), 200);
    })
    .openapi(listImportProblemsRoute, async (c) => {
      const source = await getSourceRow(db, c.req.valid("param").id);
      return c.json(await listImportProblems(db, source.id, c.req.valid("query")), 200);
    });
}
