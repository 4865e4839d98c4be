/** Answers the page's requests to `urlPattern` with an API error. A later call for one pattern takes precedence. */
export function routeApiError(page, urlPattern, { status, code, retryAfterSeconds }) {
  const headers = {
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'retry-after',
    ...(retryAfterSeconds && { 'retry-after': String(retryAfterSeconds) }),
  };
  return page.route(urlPattern, (route) => route.fulfill({ status, headers, json: { code, message: code } }));
}
