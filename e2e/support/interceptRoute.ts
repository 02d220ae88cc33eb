import { API_PREFIX } from '@mesura/domain/contract';
import { ApiError, CONCURRENT_CHANGE } from '@mesura/server/http/errors';

/** A refusal that leaves the app online, unlike an aborted request or a 503. */
export const REFUSAL = CONCURRENT_CHANGE;

/**
 * Keeps the page's requests to one API route pending. `refuse()` answers the pending and later requests with
 * `REFUSAL`, and `restore()` passes them to the server.
 */
export async function interceptRoute(page, { method, path }) {
  const url = new RegExp(`${API_PREFIX}${path.replace(/:\w+/g, '[^/]+')}(\\?|$)`);
  let isRefusing = false;
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));

  await page.route(url, async (route, request) => {
    if (request.method() !== method) {
      return route.fallback();
    }
    await release;
    const json = new ApiError(REFUSAL).toBody(request.headers()['accept-language']);
    return isRefusing ? route.fulfill({ status: REFUSAL.status, json }) : route.fallback();
  });

  function setRefusing(value) {
    isRefusing = value;
    releaseRequests();
  }

  return { refuse: () => setRefusing(true), restore: () => setRefusing(false) };
}
