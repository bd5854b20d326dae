import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Settings } from '../domain/models';
import { useServices } from '../hooks/useServices';
import { createLocale } from './createLocale';
import type { Strings } from './en';

const LocaleContext = createContext(createLocale('en', []));

interface LocaleProviderProps {
  setting: Settings['locale'];
  children: ReactNode;
}

/** Mirrors the layout with the `direction` style, because I18nManager needs a restart. */
export function LocaleProvider({ setting, children }: LocaleProviderProps) {
  const { system } = useServices();
  const locale = useMemo(
    () => createLocale(setting, system.getLanguageTags()),
    [setting, system],
  );
  return (
    <LocaleContext value={locale}>
      <View style={[styles.root, { direction: locale.direction }]}>
        {children}
      </View>
    </LocaleContext>
  );
}

export function useLocale() {
  return use(LocaleContext);
}

export function useStrings(): Strings {
  return useLocale().strings;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
