import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { createInterface } from 'node:readline';

const LOG_DIRECTORY = 'build/logs';
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
export const INTERRUPTED_EXIT_CODE = 130;

/** A failure whose message is all that the developer needs, so it has no stack trace. */
export class ScriptError extends Error {}

const runningProcesses = new Set<ChildProcess>();

/**
 * Each child gets its own process group, so Ctrl-C reaches it once, through `stopProcesses`.
 * The Firebase CLI takes a second signal as an order to exit and leave its Java process behind.
 */
function startProcess(command: string, args: string[], stdio: StdioOptions): ChildProcess {
  const child = spawn(command, args, { stdio, detached: true });
  child.once('spawn', () => runningProcesses.add(child));
  child.once('exit', () => runningProcesses.delete(child));
  return child;
}

async function stopProcesses(): Promise<void> {
  while (runningProcesses.size > 0) {
    await Promise.all([...runningProcesses].map(stopProcess));
  }
}

async function stopProcess(child: ChildProcess): Promise<void> {
  process.kill(-Number(child.pid), 'SIGINT');
  await once(child, 'exit');
}

/** Runs a command with this process's output, and returns its exit code. */
export async function runCommand(command: string, args: string[]): Promise<number> {
  const [exitCode] = await once(startProcess(command, args, ['ignore', 1, 2]), 'exit');
  return exitCode ?? INTERRUPTED_EXIT_CODE;
}

interface ServerProcessOptions {
  name: string;
  command: string;
  args: string[];
  readyPattern: RegExp;
  failurePattern?: RegExp;
}

export interface ServerProcess {
  logPath: string;
  /** Rejects when the process exits. */
  failure: Promise<never>;
}

/** Starts a server with its output in a log file, and waits for a line with `readyPattern`. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const { name, command, args, readyPattern, failurePattern } = options;
  const logPath = `${LOG_DIRECTORY}/${name}.log`;
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const log = createWriteStream(logPath);
  const child = startProcess(command, args, ['ignore', 'pipe', 'pipe']);

  const failure = once(child, 'exit').then(([exitCode]) => {
    throw new ScriptError(`${name} exited with code ${exitCode}; see ${logPath}.`);
  });
  const readiness = new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        if (readyPattern.test(line)) {
          resolve();
        } else if (failurePattern?.test(line)) {
          reject(new ScriptError(`${name} failed to start; see ${logPath}.`));
        }
      });
    }
  });

  await Promise.race([readiness, failure]);
  return { logPath, failure };
}

function reportFailure(error: unknown): number {
  // An error with a `code`, such as a missing file or an unknown option, explains itself too.
  const isExpected = error instanceof ScriptError || (error instanceof Error && 'code' in error);
  console.error(isExpected ? error.message : error);
  return 1;
}

/** Runs `main` until it ends or a signal arrives, stops every child process, and exits. */
export async function runScript(main: () => Promise<number | void>): Promise<never> {
  const interruption = new Promise<number>((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
    }
  });
  const exitCode = await Promise.race([main(), interruption]).catch(reportFailure);
  await stopProcesses();
  process.exit(exitCode ?? 0);
}
