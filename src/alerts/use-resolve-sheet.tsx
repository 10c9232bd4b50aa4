import type { AlertGroup } from '@dilasa/core/alerts';
import { useState } from 'react';
import { ResolveSheet } from './ResolveSheet';

/** Holds a group as it was when asked about, so that an alert arriving behind the sheet stays open. */
export function useResolveSheet() {
  const [group, ask] = useState<AlertGroup>();
  return { ask, sheet: group && <ResolveSheet group={group} onClose={() => ask(undefined)} /> };
}
