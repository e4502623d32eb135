/** The address and token that HTTP requests, file transfers and the socket share. */
let apiUrl = "";
let authToken: string | null = null;

export function setApiUrl(url: string): void {
  apiUrl = url.replace(/\/+$/, "");
}

export function resolveApiUrl(apiPath: string): string {
  return `${apiUrl}${apiPath}`;
}

export function setAuthToken(token: string | null): void {
  authToken = token;
}

export function getAuthorizationHeaders(): Record<string, string> {
  return authToken === null ? {} : { Authorization: `Bearer ${authToken}` };
}
