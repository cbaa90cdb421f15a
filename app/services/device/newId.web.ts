/** Over plain HTTP a browser makes no UUIDs. It stores nothing there either, so any id will do. */
export function newId(): string {
  return isSecureContext ? crypto.randomUUID() : String(Math.random());
}
