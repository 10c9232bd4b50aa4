import type { Incident } from '@dilasa/core/incidents';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { lastEntry, sightingsOf } from '@/incidents/facts';
import { Row, RowGroup, Tick } from '@/ui';

/** Only what has happened is ticked: sent, seen, responding, ambulance called. */
export function StatusSteps({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lat, raisedAt, awaitsResponse } = incident;
  // A repeated SOS needs a new response, so the earlier one no longer completes the step.
  const responder = awaitsResponse ? null : incident.responder;
  const viewers = sightingsOf(incident);
  const repeat = lastEntry(incident, 'raised', 'repeated');

  const steps = [
    { title: t(lat === null ? 'sos.steps.sent' : 'sos.steps.sentWithPlace'), at: raisedAt },
    ...(repeat?.kind === 'repeated' ? [{ title: t('sos.steps.sentAgain'), at: repeat.at }] : []),
    {
      title:
        viewers.length > 0
          ? t('sos.steps.seenBy', { names: format.names(viewers) })
          : t('sos.steps.seen'),
      at: viewers[0]?.at,
    },
    {
      title: responder ? t('incidents.responding', responder) : t('sos.steps.response'),
      at: responder && lastEntry(incident, 'responding')?.at,
    },
    { title: t('sos.steps.ambulance'), at: lastEntry(incident, 'called_ambulance')?.at },
  ];

  return (
    <RowGroup>
      {steps.map(({ title, at }) => (
        <Row
          key={title}
          leading={<Tick done={Boolean(at)} />}
          title={title}
          detail={at ? format.time(at) : t('incidents.notYet')}
        />
      ))}
    </RowGroup>
  );
}
