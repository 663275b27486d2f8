// The globals beyond ES2022 that React Native provides and core may use. Core compiles without
// Node and DOM types, so a global that Hermes lacks is a type error.

declare function setTimeout(callback: () => void, delayMs: number): number;
declare function clearTimeout(timerId: number | undefined): void;
declare function setInterval(callback: () => void, intervalMs: number): number;
declare function clearInterval(timerId: number | undefined): void;

interface AbortSignal {
  readonly aborted: boolean;
  addEventListener(type: 'abort', listener: () => void): void;
  removeEventListener(type: 'abort', listener: () => void): void;
}

declare class AbortController {
  readonly signal: AbortSignal;
  abort(): void;
}

/** The phone's entry point installs it from `@exodus/bytes`, whose export has this global's type. */
// eslint-disable-next-line no-var -- Only `var` declares a property of `globalThis`.
declare var TextDecoder: new () => {
  decode(bytes: Uint8Array, options: { stream: boolean }): string;
};
