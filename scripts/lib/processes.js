import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import { ROOT } from './paths.js';

/**
 * @typedef {object} RunOptions
 * @property {string} [cwd] The repository's root by default.
 * @property {NodeJS.ProcessEnv} [env] Added to this process's environment.
 * @property {boolean} [isQuiet] Collects the output instead of showing it.
 * @property {AbortSignal} [signal] Asks the command to stop.
 */

/** A failure whose message says all there is to say, so no stack is shown. */
export class ScriptError extends Error {}

/** @type {Set<import('node:child_process').ChildProcess>} */
const children = new Set();
const stopping = new AbortController();

/** Aborts once this script has been told to stop. */
export const STOP_SIGNAL = stopping.signal;

/** @param {NodeJS.Signals} signal */
export function stopChildren(signal) {
  stopping.abort();
  for (const child of children) child.kill(signal);
}

/** @param {NodeJS.Signals} signal */
function toExitCode(signal) {
  return 128 + constants.signals[signal];
}

/**
 * @param {string[]} commandLine
 * @param {RunOptions} [options]
 * @returns {Promise<{ code: number, output: string }>}
 */
export function run([command = '', ...args], options = {}) {
  if (STOP_SIGNAL.aborted) return Promise.reject(new ScriptError('Stopped.'));
  return new Promise((resolve, reject) => {
    const child = spawn(command, args, {
      cwd: options.cwd ?? ROOT,
      env: { ...process.env, ...options.env },
      stdio: options.isQuiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    });
    children.add(child);
    options.signal?.addEventListener('abort', () => child.kill());
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text) => (output += text));
    }
    child.on('error', reject);
    child.on('close', (code, signal) => {
      children.delete(child);
      resolve({ code: signal ? toExitCode(signal) : (code ?? 1), output });
    });
  });
}

/**
 * Says nothing unless the command fails.
 * @param {string[]} commandLine
 * @param {RunOptions} [options]
 * @returns {Promise<string>} What it printed.
 */
export async function runQuietly(commandLine, options) {
  const { code, output } = await run(commandLine, {
    ...options,
    isQuiet: true,
  });
  if (code === 0) return output;
  throw new ScriptError(
    STOP_SIGNAL.aborted
      ? 'Stopped.'
      : `${output}\nFailed: ${commandLine.join(' ')}`,
  );
}

/** npm signals the shell that it ran us with, and Debian's shell dies without passing that on. */
function stopWithParent() {
  const parent = process.ppid;
  const timer = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(timer);
    if (!STOP_SIGNAL.aborted) stopChildren('SIGTERM');
  }, 100).unref();
}

/**
 * Runs a script's work, passing signals on to whatever it has started.
 * @param {() => Promise<number | void>} work Gives the exit code.
 */
export async function runScript(work) {
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => stopChildren(signal));
  }
  if (process.env.npm_lifecycle_event) stopWithParent();
  try {
    process.exitCode = (await work()) ?? 0;
  } catch (error) {
    stopChildren('SIGTERM');
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  }
}
