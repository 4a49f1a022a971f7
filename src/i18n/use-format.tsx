import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/device/device-context';
import { getDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { createFormat, type Format } from './format';
import type { Language } from './resources';

const FormatContext = createContext<Format | null>(null);

export function FormatProvider({ children }: { children: ReactNode }) {
  const { t, i18n } = useTranslation();
  const { timeZone } = useAccount();
  const today = getDay(useNow(), timeZone);
  const language = i18n.language as Language;
  const format = useMemo(
    () => createFormat({ t, language, timeZone, today }),
    [t, language, timeZone, today],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

/** The formatters, and `today`, which changes at the organisation's midnight. */
export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('useFormat requires a FormatProvider');
  return format;
}
