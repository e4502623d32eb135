/** A JSON client whose methods reject on any status other than 2xx. */
export function createJsonClient(baseUrl: string, token?: string) {
  const createMethod =
    (method: string) =>
    async <Body = any>(apiPath: string, body?: unknown): Promise<Body> => {
      const response = await fetch(`${baseUrl}${apiPath}`, {
        method,
        headers: {
          ...(body !== undefined && { "Content-Type": "application/json" }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok)
        throw new Error(`${method} ${apiPath} answered ${response.status}: ${text}`);
      return text ? JSON.parse(text) : undefined;
    };

  return {
    get: createMethod("GET"),
    post: createMethod("POST"),
    put: createMethod("PUT"),
    patch: createMethod("PATCH"),
    delete: createMethod("DELETE"),
  };
}
