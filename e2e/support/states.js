export const LONG = 'Wolfeschlegelsteinhausenberger';
export const RIGHT_TO_LEFT = 'عبد الرحمن بن محمد الخوارزمي';

/**
 * Each of these takes over the API calls whose path matches `paths`, a regular expression, and gives back a function
 * that lets calls through again.
 */
async function intercept(page, paths, handle) {
  const matches = ({ pathname }) => !pathname.startsWith('/app') && paths.test(pathname);
  await page.route(matches, handle);
  return () => page.unroute(matches, handle);
}

/** No answer comes until the calls are let through, which answers those that were waiting too. */
export async function holdRequests(page, paths) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await intercept(page, paths, (route) => released.then(() => route.fallback()));
  return release;
}

export const failRequests = (page, paths) =>
  intercept(page, paths, (route) => route.fulfill({ status: 500, json: { code: 'internal' } }));

/** As with no signal. */
export const dropRequests = (page, paths = /./) => intercept(page, paths, (route) => route.abort());
