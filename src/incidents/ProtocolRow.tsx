import type { Incident, ProtocolStep } from '@dilasa/core/incidents';
import { elapsed, MINUTE } from '@dilasa/core/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { useErrorText } from '@/i18n/problems';
import { Checkbox, Row, Tick } from '@/ui';
import { lastEntry } from './facts';
import { useTickStep } from './queries';

interface ProtocolRowProps {
  incident: Incident;
  step: ProtocolStep;
  canAct: boolean;
}

export function ProtocolRow({ incident, step, canAct }: ProtocolRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const tick = useTickStep(incident.id, step);

  function timing(at: string) {
    const time = format.time(at);
    const delay = elapsed(incident.raisedAt ?? at, at);
    return delay < MINUTE
      ? t('incidents.protocol.atOnce', { time })
      : t('incidents.protocol.after', { time, duration: format.duration(delay) });
  }

  const doneAt = lastEntry(incident, step)?.at;
  const isDone = doneAt !== undefined;
  const label = t(`incidents.protocol.${step}`);
  const detail = isDone
    ? timing(doneAt)
    : t(incident.endedAt ? 'incidents.protocol.notDone' : 'incidents.notYet');

  if (!canAct) return <Row title={label} detail={detail} trailing={isDone && <Tick done />} />;
  return (
    <Checkbox
      label={label}
      detail={detail}
      value={tick.isPending ? tick.variables : isDone}
      error={tick.error ? errorText(tick.error) : undefined}
      onChange={(done) => tick.mutate(done)}
    />
  );
}
