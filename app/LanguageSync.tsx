import { useLayoutEffect } from 'react';

import { useLanguage } from '@/hooks/common/useLanguage';
import { useRuntime } from '@/hooks/common/useRuntime';

/** Mounted outside `CrashBoundary`, so that a crash on the first render is translated too. */
export function LanguageSync() {
  const { translator } = useRuntime();
  const language = useLanguage();
  useLayoutEffect(() => void translator.changeLanguage(language), [language, translator]);
  return null;
}
