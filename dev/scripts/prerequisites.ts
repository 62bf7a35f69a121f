import {once} from 'node:events';
import {connect} from 'node:net';

import which from 'which';

/** Returns the path of `command`. */
export function requireCommand(command: string, requirement: string): string {
  const commandPath = which.sync(command, {nothrow: true});
  if (commandPath === null) {
    throw new Error(`"${command}" is not on PATH. Install ${requirement}.`);
  }
  return commandPath;
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function requireFreePort(
  port: number,
  serverName: string,
): Promise<void> {
  if (await isPortInUse(port)) {
    throw new Error(
      `Port ${port} (${serverName}) is in use. Stop the process that listens on it, such as another "npm run dev".`,
    );
  }
}
