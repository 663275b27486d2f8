import { createHash } from 'node:crypto';

export interface ServerSettings {
  rootDirectory: string;
  /** Holds the configuration, the account, and for https `certificate.pem` and `key.pem`. */
  stateDirectory: string;
  host: string;
  port: number;
  isHttps: boolean;
  username: string;
  password: string;
}

export interface ServerProgram {
  /** Runs in the foreground, and serves `rootDirectory` at "/dav/". */
  command: [string, ...string[]];
  /** The content of each file to create in `stateDirectory`. */
  files: Record<string, string>;
}

export function buildHtpasswd({ username, password }: ServerSettings): string {
  return `${username}:{SHA}${createHash('sha1').update(password).digest('base64')}\n`;
}
