/** Leaves requests to `endpoint` pending until the test calls the result's `resolve` or `reject`. */
export function deferResponse(server, endpoint) {
  const deferred = {};
  const response = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  server.handleRequest(endpoint, () => response);
  return deferred;
}
