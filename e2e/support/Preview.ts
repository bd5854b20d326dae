import { expect, type Page } from '@playwright/test';
import { en } from '../../src/localization/en';
import { createJpeg } from '../../test/images';
import { serializeRecords, type Records } from '../../test/records';

export interface Seed extends Records {
  /** Replaces the stored state that the records would give. */
  stateJson?: string;
  device?: object;
  billing?: object;
  /** The content of the photo directory, by `localUri`. */
  files?: Record<string, Buffer>;
}

/** Drives the preview page as a user does: the app, the chat and the control panel. */
export class Preview {
  readonly app;
  readonly chat;
  readonly keyboard;
  readonly composer;
  readonly panel;
  strings = en;

  constructor(readonly page: Page) {
    this.app = page.getByRole('region', { name: 'Doorkey app' });
    this.chat = page.getByRole('region', { name: 'Chat' });
    this.keyboard = page.getByRole('group', { name: 'Doorkey keyboard' });
    this.composer = this.chat.getByLabel('Message');
    this.panel = page.getByRole('complementary');
  }

  async openFreshInstall() {
    await this.page.goto(process.env.PREVIEW_URL!);
    await this.app.waitFor();
  }

  /** Opens the app of a user who is past onboarding and has the data in `seed`. */
  async open(seed: Seed = {}) {
    await this.storeSeed(seed);
    await this.openFreshInstall();
  }

  async storeSeed(seed: Seed) {
    const items = {
      'doorkey.state': seed.stateJson ?? serializeRecords(seed),
      'doorkey.preview.device': JSON.stringify(seed.device ?? {}),
      'doorkey.preview.billing': JSON.stringify(seed.billing ?? {}),
    };
    const files = Object.entries(seed.files ?? {}).map(([name, bytes]) => ({
      name,
      base64: bytes.toString('base64'),
    }));
    // A page of the same origin that does not start the app.
    await this.page.goto(`${process.env.PREVIEW_URL}/privacy`);
    await this.page.evaluate(writeBrowserStorage, { items, files });
  }

  getButton(name: string | RegExp) {
    return this.app.getByRole('button', { name, exact: true });
  }

  getField(name: keyof typeof en.editor.labels) {
    return this.app.getByRole('textbox', {
      name: this.strings.editor.labels[name],
      exact: true,
    });
  }

  getCard(label: string) {
    return this.getButton(new RegExp(`^${label}[,،] `));
  }

  getKey(label: string) {
    return this.keyboard.getByRole('button', { name: label });
  }

  getText(text: string) {
    return this.app.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async answerDialog(name: string) {
    await this.app
      .getByRole('alertdialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  async fillFields(values: Partial<typeof en.editor.labels>) {
    for (const [name, value] of Object.entries(values)) {
      await this.getField(name as keyof typeof values).fill(value);
    }
  }

  async chooseFile(buffer: Buffer) {
    await this.pressButton(this.strings.photos.add);
    const chooser = this.page.waitForEvent('filechooser');
    await this.answerDialog(this.strings.photos.choose);
    const file = { name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer };
    await (await chooser).setFiles(file);
  }

  async addPhotos(count: number) {
    for (let position = 1; position <= count; position++) {
      await this.chooseFile(await createJpeg());
      await this.getButton(this.strings.photos.view(position)).waitFor();
    }
  }

  /** Saves "Home", "Villa 12" from the empty list. */
  async createHome(values = {}, photoCount = 0) {
    await this.pressButton('Add address');
    await this.fillFields({ label: 'Home', unitNumber: 'Villa 12', ...values });
    await this.addPhotos(photoCount);
    await this.pressButton('Save');
    await this.getCard('Home').waitFor();
  }

  async waitForUploads() {
    await expect(this.getText(this.strings.list.photoNotShared)).toBeHidden();
  }

  /** Taps the key in an empty composer, and returns the text that it typed. */
  async typeMessage(label: string) {
    await this.composer.clear();
    await this.getKey(label).click();
    return this.composer.inputValue();
  }

  async typeDoorLinks(label: string) {
    const message = await this.typeMessage(label);
    return [...message.matchAll(/^Door: (.+)$/gm)].map(match => match[1]!);
  }
}

async function writeBrowserStorage({
  items,
  files,
}: {
  items: Record<string, string>;
  files: { name: string; base64: string }[];
}) {
  Object.assign(localStorage, items);
  const request = indexedDB.open('keyval-store');
  request.onupgradeneeded = () => request.result.createObjectStore('keyval');
  await new Promise(resolve => (request.onsuccess = resolve));
  const transaction = request.result.transaction('keyval', 'readwrite');
  for (const { name, base64 } of files) {
    const bytes = Uint8Array.from(atob(base64), text => text.charCodeAt(0));
    const blob = new Blob([bytes], { type: 'image/jpeg' });
    transaction.objectStore('keyval').put(blob, name);
  }
  await new Promise(resolve => (transaction.oncomplete = resolve));
}
