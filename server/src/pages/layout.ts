import { STRINGS, type Language } from './strings';
import { STYLESHEET } from './stylesheet';

interface Layout {
  language: Language;
  title: string;
  head?: string;
  content: string;
  footer?: string;
}

const KEY_ICON = renderIcon(
  '<circle cx="16" cy="8" r="5"/><path d="M12.5 11.5 3 21m2-2 3 3m0-6 3 3"/>',
);

export function renderIcon(shapes: string): string {
  return `<svg viewBox="0 0 24 24" aria-hidden="true">${shapes}</svg>`;
}

/** Every value is inserted as HTML. No page contains text from a request. */
export function renderLayout({
  language,
  title,
  head = '',
  content,
  footer = STRINGS[language].footer,
}: Layout): string {
  return `<!doctype html>
<html lang="${language}" dir="${STRINGS[language].direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
${head}
<link rel="icon" href="data:,">
<style>${STYLESHEET}</style>
</head>
<body>
<main>${content}</main>
<footer>${KEY_ICON} ${footer}</footer>
</body>
</html>
`;
}
