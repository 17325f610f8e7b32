import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { resolveProjectPath } from './paths';

const START_TIMEOUT_MS = 240_000;
const STOP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;

interface ProcessOptions {
  command: string;
  args: string[];
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

interface ServerOptions extends ProcessOptions {
  name: string;
  logPath: string;
  /** Polled with the server's output so far, until it returns true. */
  isReady(output: string): boolean | Promise<boolean>;
}

const children = new Set<ChildProcess>();
let isExiting = false;

/** A detached child gets no SIGINT from the terminal, only the one from `stopProcess`. */
function spawnProcess({ command, args, cwd, env }: ProcessOptions, output: 'pipe' | 'inherit') {
  if (isExiting) throw new Error(`Did not start ${command}: the command is exiting.`);
  const child = spawn(command, args, {
    cwd: cwd ?? resolveProjectPath(),
    env: { ...process.env, ...env },
    stdio: ['ignore', output, output],
    detached: output === 'pipe',
  });
  children.add(child);
  child.once('exit', () => children.delete(child));
  child.once('error', error => {
    children.delete(child);
    void exitWithError(error);
  });
  return child;
}

async function stopProcess(child: ChildProcess) {
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGINT');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

async function exitCommand(exitCode: number) {
  if (isExiting) return;
  isExiting = true;
  await Promise.all([...children].map(stopProcess));
  process.exit(exitCode);
}

function exitWithError(error: unknown) {
  if (!isExiting) console.error(error instanceof Error ? error.message : error);
  return exitCommand(1);
}

/** Runs a process to completion in the terminal, and rejects if its exit code is not 0. */
export async function runProcess(options: ProcessOptions): Promise<void> {
  const [exitCode] = await once(spawnProcess(options, 'inherit'), 'exit');
  if (exitCode !== 0) {
    throw new Error(`${path.basename(options.command)} exited with code ${exitCode}.`);
  }
}

/** Resolves when the server is ready. If the server exits, the whole command fails. */
export async function startServer(options: ServerOptions): Promise<void> {
  const { name, logPath, isReady } = options;
  const logHint = `See ${path.relative(process.cwd(), logPath)}.`;
  mkdirSync(path.dirname(logPath), { recursive: true });
  const log = createWriteStream(logPath);
  const child = spawnProcess(options, 'pipe');
  let startupOutput = '';
  let isStarting = true;
  const recordOutput = (chunk: Buffer) => {
    const text = stripVTControlCharacters(chunk.toString());
    log.write(text);
    if (isStarting) startupOutput += text;
  };
  child.stdout?.on('data', recordOutput);
  child.stderr?.on('data', recordOutput);
  child.once('close', exitCode => {
    const reason = /^Error: .*/m.exec(startupOutput)?.[0] ?? `Exit code ${exitCode}.`;
    void exitWithError(`${name} stopped. ${reason} ${logHint}`);
  });

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady(startupOutput))) {
    if (Date.now() > deadline) {
      throw new Error(`${name} did not start within ${START_TIMEOUT_MS / 1000} s. ${logHint}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  isStarting = false;
}

/** Keeps the servers running until the command receives a signal. */
export function waitForSignal(): Promise<never> {
  return new Promise(() => {});
}

/** Runs `main`, and stops every child process when it settles or a signal arrives. */
export function runCommand(main: () => Promise<unknown>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitCommand(130));
  }
  process.on('uncaughtException', exitWithError);
  main().then(() => exitCommand(0), exitWithError);
}
