import { createHash } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { renderNotFoundPage, renderUnavailablePage } from './errorPages';
import type { Language } from './strings';
import { STYLESHEET } from './stylesheet';

const STYLESHEET_HASH = createHash('sha256')
  .update(STYLESHEET)
  .digest('base64');

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    "img-src 'self' data:",
    `style-src 'sha256-${STYLESHEET_HASH}'`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  vary: 'Accept-Language',
};

export function negotiateLanguage(request: FastifyRequest): Language {
  return new Negotiator(request).language(['en', 'ar']) === 'ar' ? 'ar' : 'en';
}

export function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.headers(PAGE_HEADERS).send(html);
}

export function sendErrorPage(
  reply: FastifyReply,
  statusCode: number,
): FastifyReply {
  const renderPage =
    statusCode < 500 ? renderNotFoundPage : renderUnavailablePage;
  const language = negotiateLanguage(reply.request);
  return sendPage(reply.code(statusCode), renderPage(language));
}
