import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { parseConfig, type Environment } from '../../../apps/server/src/shared/config';
import { startServer } from '../../../apps/server/src/startServer';

const MAIN_PATH = fileURLToPath(new URL('../../../apps/server/dist/main.js', import.meta.url));

interface RequestOptions {
  method?: string;
  headers?: Record<string, string>;
  token?: string;
  json?: unknown;
  /** Sent as is, in place of `json`. */
  body?: string;
}

interface TestResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or null for an empty body. */
  body: ReturnType<typeof JSON.parse>;
}

export interface Replica {
  url: string;
  request: (path: string, options?: RequestOptions) => Promise<TestResponse>;
  stop: () => Promise<unknown>;
}

export interface ReplicaProcess extends Replica {
  sendSignal: (signal: NodeJS.Signals) => void;
  /** Resolves to the exit code, which is null if the signal itself ended the process. */
  kill: (signal: NodeJS.Signals) => Promise<number | null>;
  getOutput: () => string;
}

function createRequester(url: string): Replica['request'] {
  return async (path, { method, headers, token, json, body = JSON.stringify(json) } = {}) => {
    const response = await fetch(url + path, {
      method,
      body,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: JSON.parse(text || 'null') };
  };
}

export async function startReplica(environment: Environment) {
  const { url, metricsUrl, stop } = await startServer(parseConfig(environment));
  const fetchMetrics = async () => (await fetch(`${metricsUrl}/metrics`)).text();
  return { url, stop, request: createRequester(url), fetchMetrics };
}

/** Runs the production bundle in a process of its own. */
export async function spawnReplica(environment: Environment): Promise<ReplicaProcess> {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const lines: string[] = [];
  const getOutput = () => lines.join('\n');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      lines.push(line);
      if (line.includes('"server listening"')) resolve(JSON.parse(line).url);
    });
    void exitCode.then((code) => reject(new Error(`server exited with ${code}: ${getOutput()}`)));
  });

  const sendSignal = (signal: NodeJS.Signals) => void child.kill(signal);
  const kill = (signal: NodeJS.Signals) => {
    sendSignal(signal);
    return exitCode;
  };
  const stop = () => kill('SIGKILL');
  return { url, request: createRequester(url), sendSignal, kill, stop, getOutput };
}
