import type { Point } from '@dilasa/core/history';
import { useTranslation } from 'react-i18next';
import { useVitalWording } from '@/readings/wording';
import { ConfirmSheet, showToast } from '@/ui';
import { useDeleteReading } from '../queries';

export function DeleteSheet({ point, onClose }: { point: Point; onClose: () => void }) {
  const { t } = useTranslation();
  const wording = useVitalWording();
  const remove = useDeleteReading();

  function onSuccess() {
    onClose();
    showToast(t('history.delete.done'));
  }

  return (
    <ConfirmSheet
      destructive
      title={t('history.delete.title', { value: wording.withUnit(point) })}
      message={t('history.delete.detail')}
      confirmLabel={t('history.delete.action')}
      busy={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate(point.id, { onSuccess })}
      onClose={onClose}
    />
  );
}
