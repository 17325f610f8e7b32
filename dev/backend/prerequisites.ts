import { accessSync, constants } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { HOST } from '../environments';

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Returns the path of the executable `name` on PATH, or throws with `installHint`. */
export function requireExecutable(name: string, installHint: string): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, name))
    .find(isExecutable);
  if (!executablePath) throw new Error(`\`${name}\` is not on PATH. ${installHint}`);
  return executablePath;
}

export function isPortListening(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, HOST);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function requireFreePorts(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortListening(port)) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it.`);
    }
  }
}
