/** Metro resolves `require.context` when it bundles. */
export const routeContext = require.context("./app");
