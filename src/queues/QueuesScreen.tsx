import { usePathname } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { waitingLine } from '@/alerts/wording';
import { ListPane } from '@/navigation/ListPane';
import { Segmented } from '@/ui';
import { useQueuedCount, useQueues } from './use-queues';

const TAB = '/queues';

/** The work that waits for a care manager. A link to `/queues/NAME/ID` opens on that queue. */
export function QueuesScreen() {
  const { t } = useTranslation();
  const queues = useQueues();
  const path = usePathname();
  const linked = queues.find(({ value }) => path.startsWith(`${TAB}/${value}/`));
  const [chosen, setChosen] = useState(linked?.value);
  // This screen stays mounted, so a notification's link must also switch the queue.
  const [previousPath, setPreviousPath] = useState(path);
  if (path !== previousPath) {
    setPreviousPath(path);
    if (linked) setChosen(linked.value);
  }
  const open = queues.find(({ value }) => value === chosen) ?? queues[0];

  return (
    <ListPane
      eyebrow={waitingLine(t, useQueuedCount())}
      title={t('alerts.queues')}
      controls={
        <Segmented
          label={t('alerts.queues')}
          options={queues}
          value={open.value}
          onChange={setChosen}
        />
      }
    >
      <open.List tab={TAB} />
    </ListPane>
  );
}
