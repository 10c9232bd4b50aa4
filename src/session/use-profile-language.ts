import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePreferences } from '@/preferences/store';
import { changeProfile } from './actions';
import { useSession, useUser } from './store';

/**
 * Keeps the app and the profile, which SMS follows, in one language. A choice made on this phone
 * wins until it is saved; otherwise the profile's does. Each refresh of the profile tries again.
 */
export function useProfileLanguage() {
  const user = useUser();
  const unsaved = usePreferences((state) => (state.isLanguageUnsaved ? state.language : null));
  // Unlike `user`, this changes identity at each refresh.
  const profile = useSession((session) => (unsaved ? session.user : null));
  const { mutate: save, isPending: isSaving } = useMutation({ mutationFn: changeProfile });

  useEffect(() => {
    if (unsaved && profile && unsaved !== profile.language) save({ language: unsaved });
  }, [profile, unsaved, save]);

  useEffect(() => {
    if (isSaving || (unsaved && unsaved !== user.language)) return;
    usePreferences.setState({ language: user.language, isLanguageUnsaved: false });
  }, [user.language, unsaved, isSaving]);
}
