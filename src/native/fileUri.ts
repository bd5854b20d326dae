export function convertPathToUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURI(uri.replace(/^file:\/\//, ''));
}
