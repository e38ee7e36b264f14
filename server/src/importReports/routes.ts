import { createRoute, z } from "@hono/zod-openapi";
import { describeJson, RESOURCE_ERRORS } from "@/http/contracts";
import { idParamsSchema } from "@/http/schemas";
import { COLUMN_NAMES } from "@/parameters";
import { PROBLEM_KINDS } from "@/problemKinds";

const problemGroupSchema = z
  .object({
    kind: z.enum(PROBLEM_KINDS),
    buoyId: z.uuid().nullable(),
    buoyCode: z.string().nullable(),
    column: z.string().nullable(),
    title: z.string(),
    reason: z.string(),
    count: z.int(),
  })
  .openapi("ProblemGroup");

const importReportSchema = z
  .object({
    fileCount: z.int(),
    rowsImported: z.int(),
    rowsRejected: z.int(),
    problemGroups: z.array(problemGroupSchema).describe("Most severe first."),
  })
  .openapi("ImportReport");

const importProblemSchema = z
  .object({
    id: z.int(),
    path: z.string(),
    line: z.int().nullable(),
    rawText: z.string().nullable(),
  })
  .openapi("ImportProblem");

const problemQuerySchema = z.object({
  kind: z.enum(PROBLEM_KINDS),
  buoyId: z.guid().optional(),
  column: z
    .string()
    .pipe(z.enum([...COLUMN_NAMES, "event"]))
    .optional(),
  offset: z.coerce.number().int().min(0).default(0),
});

export type ProblemQuery = z.infer<typeof problemQuerySchema>;

export const getImportReportRoute = createRoute({
  method: "get",
  path: "/sources/{id}/import-report",
  summary: "Get the totals and grouped problems of a source, or of one of its buoys",
  request: { params: idParamsSchema, query: z.object({ buoyId: z.guid().optional() }) },
  responses: { 200: describeJson(importReportSchema, "The report."), ...RESOURCE_ERRORS },
});

export const listImportProblemsRoute = createRoute({
  method: "get",
  path: "/sources/{id}/import-problems",
  summary: "List the occurrences of one problem group",
  request: { params: idParamsSchema, query: problemQuerySchema },
  responses: {
    200: describeJson(z.array(importProblemSchema), "Up to 50 from `offset`, newest file first."),
    ...RESOURCE_ERRORS,
  },
});
