import { useTranslation } from 'react-i18next';
import { useOutbox } from '@/outbox/hooks';
import { showToast } from '@/ui';
import { lessonActivity, type Activity } from '../progress-outbox';

/** Saves what the caregiver did on the device, for the outbox to send, and says whether it could. */
export function useRecordActivity(moduleId: string) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  return async (activity: Omit<Activity, 'moduleId'>) => {
    try {
      await outbox.add(lessonActivity, { moduleId, ...activity });
      return true;
    } catch {
      showToast(t('training.notSaved'), 'failed');
      return false;
    }
  };
}
