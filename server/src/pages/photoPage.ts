import { getImagePath, getPagePath } from '../paths';
import type { Photo } from '../storage/PhotoReader';
import { PREVIEW_HEIGHT, PREVIEW_WIDTH } from '../uploads/createRenditions';
import { renderLayout } from './layout';
import { STRINGS, type Language } from './strings';

export function renderPhotoPage(
  { code, width, height }: Photo,
  publicUrl: string,
  language: Language,
): string {
  const { photoTitle, photoDescription, photoHint } = STRINGS[language];
  const photoPath = getImagePath(code, 'photo');
  const previewPath = getImagePath(code, 'preview');
  return renderLayout({
    language,
    title: photoTitle,
    head: `<meta property="og:type" content="website">
<meta property="og:site_name" content="Doorkey">
<meta property="og:title" content="${photoTitle}">
<meta property="og:description" content="${photoDescription}">
<meta property="og:url" content="${publicUrl}${getPagePath(code)}">
<meta property="og:image" content="${publicUrl}${previewPath}">
<meta property="og:image:type" content="image/jpeg">
<meta property="og:image:width" content="${PREVIEW_WIDTH}">
<meta property="og:image:height" content="${PREVIEW_HEIGHT}">
<meta name="twitter:card" content="summary_large_image">`,
    content: `<h1>${photoTitle}</h1>
<a href="${photoPath}"><img src="${photoPath}" width="${width}" height="${height}" alt="${photoTitle}"></a>
<p class="hint">${photoHint}</p>`,
  });
}
