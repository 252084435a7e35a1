const DEV_SERVER_PORT = 4000;

/** The dev server runs on the same host as Metro, because `localhost` on a phone is the phone. */
export function getDevServerUrl(metroHost: string): string {
  return (
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${new URL(`http://${metroHost}`).hostname}:${DEV_SERVER_PORT}`
  );
}
