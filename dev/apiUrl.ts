/** The development server runs on the machine that runs Metro. */
export function getDevApiUrl(metroHostname: string): string {
  return `http://${metroHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
}
