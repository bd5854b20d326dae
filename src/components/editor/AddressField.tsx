import { useController, useFormContext } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import {
  FIELD_NAMES,
  FIELD_RULES,
  isTooLong,
  type AddressForm,
  type FieldError,
  type FieldName,
} from '../../domain/addressForm';
import { countCharacters } from '../../domain/text';
import { useStrings } from '../../localization';
import type { Strings } from '../../localization/en';
import { TextField } from '../shared/TextField';

const COUNTER_THRESHOLD = 0.8;

const INPUT_PROPS: Record<FieldName, TextInputProps> = {
  label: { autoCapitalize: 'words' },
  unitNumber: { autoCapitalize: 'words', autoCorrect: false },
  streetLine: { autoCapitalize: 'words', autoComplete: 'address-line1' },
  area: { autoCapitalize: 'words', textContentType: 'addressCity' },
  driverNote: { multiline: true, scrollEnabled: false },
  mapUrl: {
    inputMode: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
    clearButtonMode: 'while-editing',
    // A paste then replaces the old link, which would otherwise stay first.
    selectTextOnFocus: true,
  },
};

/** Sets no `maxLength`, which would silently cut pasted text. */
export function AddressField({ name }: { name: FieldName }) {
  const { editor } = useStrings();
  const { setFocus } = useFormContext<AddressForm>();
  const { field, fieldState } = useController<AddressForm>({ name });
  const { isRequired, maxLength } = FIELD_RULES[name];
  const nextName = FIELD_NAMES[FIELD_NAMES.indexOf(name) + 1];

  const length = countCharacters(field.value);
  const isCounterShown =
    length >= (name === 'driverNote' ? 1 : maxLength * COUNTER_THRESHOLD);
  const optionalHint = isRequired ? undefined : editor.optional;
  const error = isTooLong(name, field.value)
    ? 'tooLong'
    : (fieldState.error?.type as FieldError | undefined);

  return (
    <TextField
      {...INPUT_PROPS[name]}
      ref={field.ref}
      label={editor.labels[name]}
      placeholder={editor.placeholders[name]}
      hint={isCounterShown ? `${length}/${maxLength}` : optionalHint}
      error={error && describeError(editor, name, error)}
      value={field.value}
      onChangeText={field.onChange}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextName && setFocus(nextName)}
    />
  );
}

function describeError(
  editor: Strings['editor'],
  name: FieldName,
  error: FieldError,
): string {
  switch (error) {
    case 'required':
      return name === 'label' ? editor.labelRequired : editor.unitRequired;
    case 'tooLong':
      return editor.tooLong(FIELD_RULES[name].maxLength);
    default:
      return editor[error];
  }
}
