import type { Endpoint } from '@wardroom/contracts/common';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { limitJsonBody } from './middleware';
import { PAGE_SECURITY_POLICY, renderPage, type Markup } from './page';
import { createRawRoute, type Route, type RouteRequest } from './route';

export interface Page {
  heading: string;
  content: Markup;
  status?: ContentfulStatusCode;
}

/** For a web page. `form` holds the fields of the HTML form that was posted, if any. */
export function createPageRoute<E extends Endpoint>(
  endpoint: E,
  handler: (request: RouteRequest<E> & { form: URLSearchParams }) => Page | Promise<Page>,
): Route {
  return createRawRoute(endpoint, async request => {
    const { http } = request;
    const errorResponse = await limitJsonBody(http, () => Promise.resolve());
    if (errorResponse) return errorResponse;
    const form = new URLSearchParams(await http.req.text());
    const { heading, content, status } = await handler({ ...request, form });
    http.header('Content-Security-Policy', PAGE_SECURITY_POLICY);
    return http.html(renderPage(heading, content), status);
  });
}
