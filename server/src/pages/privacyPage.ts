import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { marked } from 'marked';
import { renderLayout } from './layout';

const POLICY_PATH = path.join(__dirname, '../../../PRIVACY_POLICY.md');

export async function renderPrivacyPage(): Promise<string> {
  const policy = await marked.parse(await readFile(POLICY_PATH, 'utf8'));
  return renderLayout({
    language: 'en',
    title: 'Doorkey privacy policy',
    content: `<article>${policy}</article>`,
    footer: 'Doorkey',
  });
}
