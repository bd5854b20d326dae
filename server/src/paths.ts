export type Rendition = 'photo' | 'preview';

export const RENDITIONS: readonly Rendition[] = ['photo', 'preview'];

export function getPagePath(code: string): string {
  return `/p/${code}`;
}

export function getImagePath(code: string, rendition: Rendition): string {
  return `${getPagePath(code)}/${rendition}.jpg`;
}
