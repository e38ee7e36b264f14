import { OpenAPIHono, type z } from "@hono/zod-openapi";
import { RequestError } from "@/errors";

function createValidationError({ issues }: z.ZodError): RequestError {
  const fieldErrors: Record<string, string> = {};
  for (const issue of issues) fieldErrors[issue.path.join(".") || "body"] ??= issue.message;
  const message = [...new Set(Object.values(fieldErrors))].join(" ");
  return new RequestError("invalid_request", message, fieldErrors);
}

export function createRouter(): OpenAPIHono {
  return new OpenAPIHono({
    defaultHook: (result) => {
      if (!result.success) throw createValidationError(result.error);
    },
  });
}
