import { create } from 'zustand';
import { useUser } from '@/session/store';

/** In memory only, keyed by user id and thread id. */
const useDraftStore = create<Record<string, string>>(() => ({}));

/** The composer's text for `threadId`, which survives leaving the screen. */
export function useDraft(threadId: string) {
  const key = `${useUser().id}/${threadId}`;
  const draft = useDraftStore((drafts) => drafts[key] ?? '');
  const setDraft = (text: string) => useDraftStore.setState({ [key]: text });
  return [draft, setDraft] as const;
}
