/** Where the backend tells its operator what it is doing. Nothing that a user sent may be passed to it. */
export interface Log {
  info(message: string): void;
  warn(message: string): void;
}
