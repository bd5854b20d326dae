import type { AddressFields, DoorPhoto, MessageOptions } from './models';

/**
 * Returns the text that a key inserts. `photos` must be in position order.
 * The prefixes are English in every app language.
 */
export function composeMessage(
  address: AddressFields,
  photos: readonly Pick<DoorPhoto, 'shortUrl'>[],
  options: MessageOptions,
): string {
  const { label, unitNumber, streetLine, area, driverNote, mapUrl } = address;
  const location = joinNonEmpty([unitNumber, streetLine, area], ', ');
  const mapLine = options.includeMapLink ? prefixLine('Map', mapUrl) : null;
  const doorLines = options.includePhotos
    ? photos.map(photo => prefixLine('Door', photo.shortUrl))
    : [];

  return joinNonEmpty(
    [
      joinNonEmpty([label, location], ': '),
      options.includeNote ? prefixLine('Note', driverNote) : null,
      ...(options.photosBeforeMapLink
        ? [...doorLines, mapLine]
        : [mapLine, ...doorLines]),
    ],
    '\n',
  );
}

function prefixLine(prefix: string, value: string | null): string | null {
  return value ? `${prefix}: ${value}` : null;
}

function joinNonEmpty(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
