import type { FastifyInstance } from 'fastify';
import { renderPhotoPage } from '../pages/photoPage';
import { renderPrivacyPage } from '../pages/privacyPage';
import { negotiateLanguage, sendErrorPage, sendPage } from '../pages/sendPage';
import { getImagePath, getPagePath, RENDITIONS } from '../paths';
import type { PhotoReader } from '../storage/PhotoReader';

interface PageRoutesOptions {
  publicUrl: string;
  reader: PhotoReader;
}

interface CodeRoute {
  Params: { code: string };
}

/** What browsers and chat apps fetch. */
export async function registerPageRoutes(
  app: FastifyInstance,
  { publicUrl, reader }: PageRoutesOptions,
): Promise<void> {
  const privacyPage = await renderPrivacyPage();

  app.get<CodeRoute>(getPagePath(':code'), async (request, reply) => {
    const photo = await reader.findPhoto(request.params.code);
    if (!photo) {
      return sendErrorPage(reply, 404);
    }
    const language = negotiateLanguage(request);
    return sendPage(reply, renderPhotoPage(photo, publicUrl, language));
  });

  for (const rendition of RENDITIONS) {
    app.get<CodeRoute>(
      getImagePath(':code', rendition),
      async (request, reply) => {
        const photo = await reader.findPhoto(request.params.code);
        const image = photo && (await reader.readImage(photo, rendition));
        if (!image) {
          return sendErrorPage(reply, 404);
        }
        // The driver's browser may keep the image, but revalidates it before
        // each use. The bytes at a path never change.
        const etag = `"${rendition}-${image.length}"`;
        reply.headers({ 'cache-control': 'private, no-cache', etag });
        if (request.headers['if-none-match']?.includes(etag)) {
          return reply.code(304).send();
        }
        return reply.type('image/jpeg').send(image);
      },
    );
  }

  app.get('/privacy', (_request, reply) => sendPage(reply, privacyPage));

  // Crawlers must be allowed in: chat apps obey this file, and a search engine
  // has to fetch a page to see its noindex header.
  app.get('/robots.txt', async () => 'User-agent: *\nAllow: /\n');
}
