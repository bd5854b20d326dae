import { renderIcon, renderLayout } from './layout';
import { STRINGS, type Language } from './strings';

const DOOR_ICON = renderIcon(
  '<path d="M3 21h18M6 21V9a6 6 0 0 1 12 0v12m-3.5-8v1"/>',
);

export function renderNotFoundPage(language: Language): string {
  const { notFoundTitle, notFoundAdvice } = STRINGS[language];
  return renderNotice(language, notFoundTitle, `<p>${notFoundAdvice}</p>`);
}

export function renderUnavailablePage(language: Language): string {
  const { unavailableTitle, unavailableAdvice, retry } = STRINGS[language];
  return renderNotice(
    language,
    unavailableTitle,
    `<p>${unavailableAdvice}</p><a href="">${retry}</a>`,
  );
}

function renderNotice(language: Language, title: string, body: string): string {
  return renderLayout({
    language,
    title,
    content: `<article class="notice">${DOOR_ICON}<h1>${title}</h1>${body}</article>`,
  });
}
