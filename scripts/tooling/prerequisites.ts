import { accessSync, constants } from 'node:fs';
import { connect } from 'node:net';
import { delimiter, join } from 'node:path';
import { HOST } from '../../dev/settings';
import { ScriptError } from './processes';

function isExecutable(path: string): boolean {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Returns the path of `command` on PATH, or throws an error that ends with `advice`. */
export function requireCommand(command: string, advice: string): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const path = directories.map((directory) => join(directory, command)).find(isExecutable);
  if (!path) {
    throw new ScriptError(`The command "${command}" is not on PATH. ${advice}`);
  }
  return path;
}

function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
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
    if (await isPortInUse(port)) {
      throw new ScriptError(
        `Port ${port} (${name}) is in use. Stop the program on it, such as another "npm run dev".`,
      );
    }
  }
}
