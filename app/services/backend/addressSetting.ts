const DEVELOPMENT_PORT = 8080;

export const CONFIGURED_ADDRESS = process.env.EXPO_PUBLIC_BACKEND_URL?.replace(/\/+$/, '') ?? '';

export function developmentAddress(host: string): string {
  return `http://${host}:${DEVELOPMENT_PORT}`;
}
