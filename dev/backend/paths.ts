import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function resolveProjectPath(...segments: string[]): string {
  return path.join(PROJECT_DIRECTORY, ...segments);
}

export function resolvePackageBinary(name: string): string {
  return resolveProjectPath('node_modules/.bin', name);
}
