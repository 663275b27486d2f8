import type { CommandReply, ProxyTransport } from '@linnet/media-proxy/mediaProxyClient';
import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';
import type { MediaProxyOptions } from './mediaProxy.fake';

export interface ProxyProcessOptions extends MediaProxyOptions {
  /** The process receives these as descriptors 3, 4 and so on. */
  inheritedDescriptors?: number[];
}

export interface ProxyProcess extends Pick<ProxyTransport, 'runCommand'> {
  processId: number | undefined;
  /** Rejects if the process failed, as it does after a sanitizer report. */
  close: () => Promise<void>;
}

interface PendingCommand {
  resolve: (reply: CommandReply) => void;
  reject: (error: Error) => void;
}

/** Starts the Linux executable. `packages/media-proxy/linux/main.cpp` describes the protocol. */
export function startProxyProcess(
  executablePath: string,
  { timeoutMs, trustAnchors, inheritedDescriptors = [] }: ProxyProcessOptions = {},
): ProxyProcess {
  const args = [
    ...(timeoutMs === undefined ? [] : ['--timeout-ms', String(timeoutMs)]),
    ...(trustAnchors === undefined ? [] : ['--trust-anchors', trustAnchors]),
  ];
  const child = spawn(executablePath, args, {
    stdio: ['pipe', 'pipe', 'inherit', ...inheritedDescriptors],
  }) as ChildProcessByStdio<Writable, Readable, null>;
  const pendingCommands = new Map<string, PendingCommand>();
  let commandCount = 0;

  function rejectPendingCommands(error: Error): void {
    for (const command of pendingCommands.values()) command.reject(error);
    pendingCommands.clear();
  }

  child.on('error', rejectPendingCommands);
  child.stdin.on('error', rejectPendingCommands);
  const exitStatus = new Promise<number | string | null>((resolve) => {
    child.on('close', (exitCode, signal) => {
      rejectPendingCommands(new Error(`${executablePath} has exited`));
      resolve(exitCode ?? signal);
    });
  });

  createInterface(child.stdout).on('line', (line) => {
    const [commandId = '', json = '', base64Body = ''] = line.split('\t');
    const body = new Uint8Array(Buffer.from(base64Body, 'base64')).buffer;
    pendingCommands.get(commandId)?.resolve({ json, body });
    pendingCommands.delete(commandId);
  });

  return {
    processId: child.pid,
    runCommand: (name, argumentsJson) =>
      new Promise((resolve, reject) => {
        if (!child.stdin.writable) throw new Error(`${executablePath} is closed`);
        const commandId = String(++commandCount);
        pendingCommands.set(commandId, { resolve, reject });
        child.stdin.write(`${commandId}\t${name}\t${argumentsJson}\n`);
      }),
    async close() {
      child.stdin.end();
      const status = await exitStatus;
      if (status !== 0) throw new Error(`${executablePath} exited with ${String(status)}`);
    },
  };
}
