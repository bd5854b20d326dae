import { LinkifyIt } from 'linkify-it';

interface TextSegment {
  text: string;
  isLink: boolean;
}

// Chat apps also link bare domains, such as "tower.ae/gate" in a note.
const linkify = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false });

/** Returns the link that a chat app previews, which is the first in `message`. */
export function findPreviewedLink(message: string): string | null {
  return linkify.match(message)?.[0]?.raw ?? null;
}

export function splitAtLinks(line: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const { index, lastIndex, raw } of linkify.match(line) ?? []) {
    segments.push(
      { text: line.slice(startIndex, index), isLink: false },
      { text: raw, isLink: true },
    );
    startIndex = lastIndex;
  }
  return [...segments, { text: line.slice(startIndex), isLink: false }];
}
