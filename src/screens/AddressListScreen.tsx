import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddressCard } from '../components/list/AddressCard';
import { EmptyList } from '../components/list/EmptyList';
import { ReorderableList } from '../components/list/ReorderableList';
import { Banner } from '../components/shared/Banner';
import { IconButton } from '../components/shared/IconButton';
import { Screen } from '../components/shared/Screen';
import { ScreenHeader } from '../components/shared/ScreenHeader';
import { SyncBanners } from '../components/shared/SyncBanners';
import type { Address } from '../domain/models';
import { announceText } from '../hooks/useAnnouncement';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useDialogs } from '../hooks/useDialogs';
import { useSaveChange } from '../hooks/useSaveChange';
import { useServices } from '../hooks/useServices';
import { useAppSelector, useAppStore } from '../hooks/useStore';
import { useStrings } from '../localization';
import type { ScreenProps } from '../navigation/routes';
import { addressMoved } from '../store/addressBookSlice';
import {
  selectAddresses,
  selectCanAddAddress,
  selectIsKeyboardActive,
  selectMessage,
} from '../store/selectors';
import { refreshEntitlement } from '../store/statusThunks';
import { spacing } from '../styles/metrics';

const ENTITLEMENT_TIMEOUT_MS = 200;

export function AddressListScreen({ navigation }: ScreenProps<'AddressList'>) {
  const { system } = useServices();
  const store = useAppStore();
  const saveChange = useSaveChange();
  const bottomPadding = useBottomPadding();
  const { list, settings } = useStrings();
  const { showOpenError } = useDialogs();
  const addresses = useAppSelector(selectAddresses);
  const addressCount = addresses.length;
  const isKeyboardActive = useAppSelector(selectIsKeyboardActive);

  async function addAddress() {
    if (addressCount > 0) {
      // A slow store must not hold up the tap: the paywall and Save check again.
      await Promise.race([
        store.dispatch(refreshEntitlement()),
        new Promise<void>(resolve =>
          setTimeout(resolve, ENTITLEMENT_TIMEOUT_MS),
        ),
      ]);
    }
    if (!navigation.isFocused()) {
      return;
    }
    if (selectCanAddAddress(store.getState())) {
      navigation.navigate('AddressEditor', {});
    } else {
      navigation.navigate('Paywall', { onSuccess: 'openEditor' });
    }
  }

  const openAddress = useCallback(
    ({ id }: Address) =>
      navigation.navigate('AddressEditor', { addressId: id }),
    [navigation],
  );

  const shareAddress = useCallback(
    (address: Address) =>
      system
        .shareText(selectMessage(store.getState(), address))
        .catch(showOpenError),
    [showOpenError, store, system],
  );

  const moveAddress = useCallback(
    (fromIndex: number, toIndex: number) => {
      if (saveChange(addressMoved({ fromIndex, toIndex }))) {
        announceText(list.moved(toIndex + 1, addressCount));
      }
    },
    [addressCount, list, saveChange],
  );

  return (
    <Screen>
      <ScreenHeader variant="home" title={list.title}>
        <IconButton
          icon="settings-outline"
          label={settings.title}
          onPress={() => navigation.navigate('Settings')}
        />
        <IconButton
          variant="filled"
          icon="add"
          label={list.newAddress}
          onPress={addAddress}
        />
      </ScreenHeader>
      <ReorderableList
        rows={addresses}
        onMove={moveAddress}
        contentContainerStyle={[styles.content, bottomPadding]}
        ListHeaderComponent={
          <View style={styles.banners}>
            <SyncBanners />
            {!isKeyboardActive && (
              <Banner
                title={list.keyboardTitle}
                body={list.keyboardBody}
                onPress={() => navigation.navigate('KeyboardSetup')}
              />
            )}
          </View>
        }
        ListEmptyComponent={<EmptyList onAdd={addAddress} />}
        renderItem={({ item, index }) => (
          <AddressCard
            address={item}
            isFirst={index === 0}
            isLast={index === addressCount - 1}
            onOpen={openAddress}
            onShare={shareAddress}
            onMove={moveAddress}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  banners: { gap: spacing.md },
});
