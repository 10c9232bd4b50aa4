import { SECOND } from '@dilasa/core/time';
import { noop } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { refreshProgramme, useProgramme } from '@/api/programme';
import { i18n, loadLanguage } from '@/i18n/i18n';
import { installAdapters, type Adapters } from '@/platform/adapters';
import { waitMilliseconds } from '@/platform/timers';
import { usePreferences } from '@/preferences/store';
import { refreshProfile } from '@/session/actions';
import { useSession } from '@/session/store';
import { restoreSession } from '@/session/stored-session';

const LONGEST_WAIT_FOR_PROFILE = 3 * SECOND;

async function showPreferredLanguage() {
  const { language } = usePreferences.getState();
  if (language === i18n.language) return;
  try {
    await loadLanguage(language);
    if (language === usePreferences.getState().language) await i18n.changeLanguage(language);
  } catch (error) {
    console.warn('A dictionary could not be downloaded', error);
  }
}

/** Someone who was awaiting enrolment may be enrolled by now. A silent server is not waited for. */
async function checkEnrolment() {
  const { token, user } = useSession.getState();
  if (!token || user) return;
  await Promise.race([refreshProfile().catch(noop), waitMilliseconds(LONGEST_WAIT_FOR_PROFILE)]);
}

async function restore(adapters: Adapters) {
  installAdapters(adapters);
  await Promise.all([
    usePreferences.persist.rehydrate(),
    useProgramme.persist.rehydrate(),
    restoreSession(),
  ]);
  refreshProgramme().catch(noop);
  await Promise.all([showPreferredLanguage(), checkEnrolment()]);
}

/** Reads back what the device remembers, then keeps it current. True once the app can be shown. */
export function useStartup(adapters: Adapters): boolean {
  const [isReady, setReady] = useState(false);
  const start = useEffectEvent(() => restore(adapters));

  useEffect(() => {
    void start().then(() => setReady(true));
  }, []);
  useEffect(() => usePreferences.subscribe(showPreferredLanguage), []);

  return isReady;
}
