import { useForm, type Resolver } from 'react-hook-form';
import {
  createAddressForm,
  validateAddress,
  type AddressForm,
} from '../domain/addressForm';
import type { Address } from '../domain/models';

/** Each error's `type` is a FieldError. */
const resolveForm: Resolver<AddressForm> = values => {
  const entries = validateAddress(values).map(({ name, error }) => [
    name,
    { type: error },
  ]);
  return entries.length > 0
    ? { values: {}, errors: Object.fromEntries(entries) }
    : { values, errors: {} };
};

export function useAddressForm(address: Address | undefined) {
  return useForm<AddressForm>({
    defaultValues: createAddressForm(address),
    resolver: resolveForm,
  });
}
