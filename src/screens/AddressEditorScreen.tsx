import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';
import uuid from 'react-native-uuid';
import { FieldSection } from '../components/editor/FieldSection';
import { MessagePreview } from '../components/editor/MessagePreview';
import { PhotoStrip } from '../components/editor/PhotoStrip';
import { Button } from '../components/shared/Button';
import { Screen } from '../components/shared/Screen';
import { ScreenHeader } from '../components/shared/ScreenHeader';
import { ScrollContent } from '../components/shared/ScrollContent';
import { normalizeAddress, type AddressForm } from '../domain/addressForm';
import { useAddressForm } from '../hooks/useAddressForm';
import { announceText } from '../hooks/useAnnouncement';
import { useDialogs } from '../hooks/useDialogs';
import { useDraftPhotos } from '../hooks/useDraftPhotos';
import { useGuardedExit } from '../hooks/useGuardedExit';
import { useSaveChange } from '../hooks/useSaveChange';
import { useAppStore } from '../hooks/useStore';
import { useStrings } from '../localization';
import type { ScreenProps } from '../navigation/routes';
import { addressDeleted } from '../store/addressBookSlice';
import { saveAddress } from '../store/addressThunks';
import { selectAddressById, selectAddressPhotos } from '../store/selectors';

export function AddressEditorScreen({
  navigation,
  route,
}: ScreenProps<'AddressEditor'>) {
  const { addressId, capturedUri } = route.params;
  const store = useAppStore();
  const saveChange = useSaveChange();
  const { editor } = useStrings();
  const { confirmDestructiveAction, showSaveError } = useDialogs();

  // Read once: the draft does not follow the store.
  const [{ id, savedAddress, savedPhotos }] = useState(() => {
    const draftId = addressId ?? uuid.v4();
    return {
      id: draftId,
      savedAddress: selectAddressById(store.getState(), draftId),
      savedPhotos: selectAddressPhotos(store.getState(), draftId),
    };
  });
  const form = useAddressForm(savedAddress);
  const draft = useDraftPhotos(savedPhotos);
  const { isExiting, exitWithoutAsking } = useGuardedExit(
    form.formState.isDirty || draft.isDirty || draft.isImporting,
  );

  const { addCapturedPhoto } = draft;
  useEffect(() => {
    if (capturedUri) {
      addCapturedPhoto(capturedUri);
    }
  }, [addCapturedPhoto, capturedUri]);

  function saveDraft(values: AddressForm) {
    if (isExiting()) {
      return;
    }
    Keyboard.dismiss();
    const fields = normalizeAddress(values);
    const result = store.dispatch(
      saveAddress({ id, fields, photos: draft.photos }),
    );
    if (result === 'saved') {
      announceText(editor.saved);
      exitWithoutAsking();
    } else if (result === 'limitReached') {
      navigation.navigate('Paywall', { onSuccess: 'goBack' });
    } else {
      showSaveError();
    }
  }

  function confirmDeletion() {
    confirmDestructiveAction({
      title: editor.deleteTitle,
      message: editor.deleteBody,
      confirmLabel: editor.delete,
      onConfirm() {
        if (saveChange(addressDeleted(id))) {
          announceText(editor.deleted);
          exitWithoutAsking();
        }
      },
    });
  }

  return (
    <Screen>
      <ScreenHeader
        variant="close"
        title={savedAddress ? editor.editTitle : editor.createTitle}
      >
        <Button
          variant="compact"
          label={editor.save}
          isDisabled={draft.isImporting}
          onPress={() => form.handleSubmit(saveDraft)()}
        />
      </ScreenHeader>
      <FormProvider {...form}>
        <ScrollContent>
          <PhotoStrip addressId={id} draft={draft} />
          <FieldSection
            title={editor.addressSection}
            names={['label', 'unitNumber', 'streetLine', 'area']}
          />
          <FieldSection
            title={editor.driverSection}
            names={['driverNote', 'mapUrl']}
          />
          <MessagePreview addressId={id} draftPhotos={draft.photos} />
          {savedAddress && (
            <Button
              variant="danger"
              icon="trash-outline"
              label={editor.delete}
              onPress={confirmDeletion}
            />
          )}
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
