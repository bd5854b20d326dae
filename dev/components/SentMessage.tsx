import { useEffect, useState } from 'react';
import { findPreviewedLink, splitAtLinks } from '../../src/domain/linkPreview';

interface LinkPreview {
  title: string;
  imageUrl: string;
}

export function SentMessage({ text }: { text: string }) {
  const [preview, setPreview] = useState<LinkPreview | null>(null);
  useEffect(() => {
    fetchLinkPreview(findPreviewedLink(text)).then(setPreview);
  }, [text]);

  return (
    <li className="bubble sent">
      {preview && <img src={preview.imageUrl} alt={preview.title} />}
      {text.split('\n').map((line, lineIndex) => (
        <p key={lineIndex} dir="auto">
          {splitAtLinks(line).map((segment, index) =>
            segment.isLink ? (
              <a key={index} href={segment.text} target="_blank">
                {segment.text}
              </a>
            ) : (
              segment.text
            ),
          )}
        </p>
      ))}
    </li>
  );
}

/** Reads the Open Graph tags of a link to the local photo server. Other links have no preview. */
async function fetchLinkPreview(
  link: string | null,
): Promise<LinkPreview | null> {
  const url = URL.parse(link ?? '');
  if (url?.hostname !== 'localhost') {
    return null;
  }
  const html = await (await fetch(url.pathname)).text();
  const page = new DOMParser().parseFromString(html, 'text/html');
  const readTag = (name: string) =>
    page.querySelector(`meta[property="og:${name}"]`)?.getAttribute('content');
  const imageUrl = readTag('image');
  return imageUrl ? { imageUrl, title: readTag('title') ?? '' } : null;
}
