import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { Strings } from '../../src/localization/en';
import {
  createAddress,
  createPendingPhoto,
  createUploadedPhoto,
} from '../../test/records';

const DOOR_COLORS = {
  'blue.jpg': ['#f0dfc2', '#1d4ed8'],
  'brown.jpg': ['#e8d9bb', '#7c4a21'],
  'slate.jpg': ['#dae0ea', '#334155'],
  'green.jpg': ['#f5d5c5', '#0f766e'],
};

/** The camera stand-in's door in four colors, by `localUri`. */
export async function renderDoorFiles(): Promise<Record<string, Buffer>> {
  const svg = await readFile(
    path.join(__dirname, '../../dev/standIns/door.svg'),
    'utf8',
  );
  const entries = Object.entries(DOOR_COLORS).map(
    async ([name, [wall, door]]) => {
      const colored = svg.replace('#f0dfc2', wall!).replace('#1d4ed8', door!);
      return [name, await sharp(Buffer.from(colored)).jpeg().toBuffer()];
    },
  );
  return Object.fromEntries(await Promise.all(entries));
}

export function createSampleData({ onboarding }: Strings, isArabic: boolean) {
  const home = createAddress({
    label: onboarding.sampleHome,
    unitNumber: onboarding.sampleVilla,
    streetLine: isArabic ? 'شارع النخيل 4' : 'Palm Street 4',
    area: isArabic ? 'البرشاء' : 'Al Barsha',
    driverNote: onboarding.sampleNote,
  });
  const office = createAddress({
    id: 'office',
    label: onboarding.sampleOffice,
    unitNumber: onboarding.sampleSuite,
    streetLine: 'Marina Tower B',
  });
  const parents = createAddress({
    id: 'parents',
    label: isArabic ? 'بيت الأهل' : 'Parents',
    unitNumber: isArabic ? 'فيلا 7' : 'Villa 7',
    area: isArabic ? 'شارع 18، مردف' : 'Street 18, Mirdif',
  });
  return {
    addresses: [home, office, parents],
    photos: [
      createUploadedPhoto('blue', {
        shortUrl: 'https://s.example/p/Ab3xK9mQ2rTw',
      }),
      createUploadedPhoto('brown', {
        position: 1,
        shortUrl: 'https://s.example/p/Zy8wV1nP4sLc',
      }),
      createPendingPhoto('slate', {
        addressId: 'office',
        uploadState: 'failed',
        uploadError: 'timeout',
        retryCount: 3,
      }),
      createUploadedPhoto('green', { addressId: 'parents' }),
    ],
  };
}

export const LONGEST_ADDRESS = createAddress({
  label: 'Grandmother’s weekend house 🏡2',
  unitNumber: 'Apartment 2204, East',
  streetLine:
    'برج المارينا الشرقي، Residence Tower Three, behind the central metro station, opposite the community park and gate 14.',
  area: 'Mohammed Bin Rashid City, District Eleven, Dubai, Emirates',
  driverNote:
    'Enter from the service road and tell the guard the apartment number. '
      .repeat(5)
      .slice(0, 300),
  mapUrl:
    'https://www.google.com/maps/search/?api=1&query=25.512345%2C54.412345',
});
