export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(serverUrl: string, headers: Record<string, string> = {}) {
  function sendRequest(method: string, path: string, body?: object) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${serverUrl}${path}`, {
      method,
      headers: isJson ? { ...headers, 'content-type': 'application/json' } : headers,
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  /** Throws unless the status is 2xx. */
  async function requestJson(method: string, path: string, body?: object) {
    const response = await sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return { headers, sendRequest, requestJson };
}
