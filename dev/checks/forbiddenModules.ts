const DEVELOPMENT_MODULE = /^\/?(dev|e2e|bench)\/|^\/?src\/.*\.test\.tsx?$/;
const TRACKING_PACKAGE =
  /node_modules\/(@?firebase\/(analytics|performance)|@?(amplitude|segment|sentry|bugsnag|datadog)|(expo-(insights|tracking|ads))|[^/]*(analytics|mixpanel|posthog|appsflyer|admob|mobile-ads|fbsdk))/;

/** Returns the source-map `sources` that are development, advertising or analytics code. Paths are relative to the repository. */
export function findForbiddenModules(sources: readonly string[]): string[] {
  return sources.filter((source) => DEVELOPMENT_MODULE.test(source) || TRACKING_PACKAGE.test(source));
}
