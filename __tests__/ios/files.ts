import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';

const rootDirectory = path.join(__dirname, '../..');
export const targetNames = ['Doorkey', 'DoorkeyKeyboard'];

/** Resolves a path that is relative to ios/. */
export function resolvePath(relativePath: string): string {
  return path.resolve(rootDirectory, 'ios', relativePath);
}

export function readText(relativePath: string): string {
  return fs.readFileSync(resolvePath(relativePath), 'utf8');
}

/** Lists the files below `directory`, as paths relative to ios/. */
export function listFiles(directory: string): string[] {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' })
    .map(name => path.join(directory, name))
    .filter(file => !file.endsWith('.DS_Store'))
    .filter(file => fs.statSync(resolvePath(file)).isFile());
}

export function readSwiftSources(directory: string): string {
  return listFiles(directory)
    .filter(file => file.endsWith('.swift'))
    .map(readText)
    .join('\n');
}

export function readPlist<Content = Record<string, unknown>>(
  relativePath: string,
): Content {
  return plist.parse(readText(relativePath)) as Content;
}

/** Returns the first capture group of each match of `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1] ?? '');
}

export function runReactNative(...args: string[]): string {
  return execFileSync(
    path.join(rootDirectory, 'node_modules/.bin/react-native'),
    args,
    { cwd: rootDirectory, encoding: 'utf8' },
  );
}
