/** The engine's HTTP port, answered by a Fastify app with no socket in between. */
export const injectHttp =
  (currentApp) =>
  async ({ method, url, headers, body }) => {
    const { pathname, search } = new URL(url);
    const reply = await currentApp().inject({
      method,
      url: pathname + search,
      headers,
      payload: body instanceof Uint8Array ? Buffer.from(body) : body,
    });
    const isJson = reply.body && String(reply.headers['content-type']).includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.body,
    };
  };
