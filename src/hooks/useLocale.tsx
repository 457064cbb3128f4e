import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

import { createFormatter, type Formatter, type LocaleSettings } from '../domain/formatter';
import { useForegroundEffect } from './useForegroundEffect';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

const LocaleContext = createContext<(LocaleSettings & Formatter) | null>(null);

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { locale } = useServices();
  const [settings, setSettings] = useState(() => locale.getSettings());
  useForegroundEffect(() => {
    const currentSettings = locale.getSettings();
    if (!shallow(settings, currentSettings)) setSettings(currentSettings);
  });
  const value = useMemo(() => ({ ...settings, ...createFormatter(settings) }), [settings]);
  return <LocaleContext value={value}>{children}</LocaleContext>;
}

/** Returns the device's locale settings and the format functions that follow them. */
export function useLocale(): LocaleSettings & Formatter {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
