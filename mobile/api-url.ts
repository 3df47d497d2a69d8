/** A phone build is told its server. The web app is served by its own. */
export const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `${window.location.origin}/api`;
