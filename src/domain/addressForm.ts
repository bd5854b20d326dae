import { hasGoogleShareLink, parseMapLink } from './mapLink';
import type { AddressFields } from './models';
import { countCharacters, normalizeText } from './text';

export type FieldName = keyof AddressFields;
/** The fields exactly as the user typed them. */
export type AddressForm = Record<FieldName, string>;
export type FieldError =
  'required' | 'tooLong' | 'invalidMapLink' | 'googleShareLink';

export const FIELD_RULES: Record<
  FieldName,
  { isRequired: boolean; maxLength: number }
> = {
  label: { isRequired: true, maxLength: 30 },
  unitNumber: { isRequired: true, maxLength: 20 },
  streetLine: { isRequired: false, maxLength: 120 },
  area: { isRequired: false, maxLength: 60 },
  driverNote: { isRequired: false, maxLength: 300 },
  mapUrl: { isRequired: false, maxLength: 2000 },
};

/** In the order that the editor shows them. */
export const FIELD_NAMES = Object.keys(FIELD_RULES) as FieldName[];

export function createAddressForm(address?: AddressFields): AddressForm {
  return Object.fromEntries(
    FIELD_NAMES.map(name => [name, address?.[name] ?? '']),
  ) as AddressForm;
}

/** Returns the values to store. A map link that is not valid becomes null. */
export function normalizeAddress(form: AddressForm): AddressFields {
  return {
    label: normalizeText(form.label),
    unitNumber: normalizeText(form.unitNumber),
    streetLine: normalizeText(form.streetLine) || null,
    area: normalizeText(form.area) || null,
    driverNote: normalizeText(form.driverNote) || null,
    mapUrl: isTooLong('mapUrl', form.mapUrl) ? null : parseMapLink(form.mapUrl),
  };
}

/** Returns one entry for each invalid field, in the order of FIELD_NAMES. */
export function validateAddress(
  form: AddressForm,
): { name: FieldName; error: FieldError }[] {
  return FIELD_NAMES.flatMap(name => {
    const error = validateField(name, form[name]);
    return error ? { name, error } : [];
  });
}

function validateField(name: FieldName, text: string): FieldError | null {
  if (normalizeText(text) === '') {
    return FIELD_RULES[name].isRequired ? 'required' : null;
  }
  if (isTooLong(name, text)) {
    return 'tooLong';
  }
  return name === 'mapUrl' ? validateMapLink(text) : null;
}

function validateMapLink(text: string): FieldError | null {
  const mapUrl = parseMapLink(text);
  if (mapUrl === null) {
    return hasGoogleShareLink(text) ? 'googleShareLink' : 'invalidMapLink';
  }
  // Percent-encoding lengthens the link, and the stored value must validate again.
  return isTooLong('mapUrl', mapUrl) ? 'tooLong' : null;
}

export function isTooLong(name: FieldName, text: string): boolean {
  return countCharacters(text) > FIELD_RULES[name].maxLength;
}
