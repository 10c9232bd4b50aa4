import { countComplete } from '@dilasa/core/training';
import { useTranslation } from 'react-i18next';
import { ProgressRing, Text } from '@/ui';

export function CourseRing({ modules }: { modules: { completedAt: string | null }[] }) {
  const { t } = useTranslation();
  const [done, total] = [countComplete(modules), modules.length];
  return (
    <ProgressRing
      value={done / total}
      label={t('training.doneOf', { done, total })}
      tone={done === total ? 'good' : 'accent'}
    >
      <Text variant="strong" allowFontScaling={false}>{`${done}/${total}`}</Text>
    </ProgressRing>
  );
}
