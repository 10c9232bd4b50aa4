import { isUnanswered, knownSymptoms, type Incident } from '@dilasa/core/incidents';
import { SECOND } from '@dilasa/core/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { lastEntry, saidFineAt, wasRaisedBySilence } from './facts';

/** Puts an incident into words, as of now. */
export function useIncidentWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(5 * SECOND);

  const age = ({ raisedAt, createdAt }: Incident) => format.ago(raisedAt ?? createdAt, now);

  function symptom(text: string, index: number) {
    const known = knownSymptoms.find((name) => name === text);
    if (!known) return text;
    const words = t(`incidents.symptoms.${known}`);
    return index === 0 ? words : words.toLowerCase();
  }

  function standing(incident: Incident) {
    const { responder, awaitsResponse } = incident;
    const closer = lastEntry(incident, 'closed')?.by;
    if (closer) return t('incidents.timeline.closed', closer);
    const isOverdue = isUnanswered(incident, now);
    if (!responder) return t(isOverdue ? 'incidents.unanswered' : 'incidents.waiting');
    if (!awaitsResponse) return t('incidents.responding', responder);
    return t(isOverdue ? 'incidents.repeatUnanswered' : 'incidents.calledAgain');
  }

  function account(incident: Incident) {
    const { trigger, symptoms } = incident;
    const fineAt = saidFineAt(incident);
    return [
      (trigger !== 'manual' || symptoms.length === 0) && t(`incidents.cause.${trigger}`),
      symptoms.map(symptom).join(', '),
      fineAt
        ? t('incidents.saidFine', { time: format.time(fineAt) })
        : wasRaisedBySilence(incident) && t('incidents.silent'),
    ].flatMap((line) => line || []);
  }

  return {
    /** `SOS · 2 min ago` */
    eyebrow: (incident: Incident) => `${t('sos.name')} · ${age(incident)}`,
    /** `Fall, 2 min ago` */
    summary: (incident: Incident) =>
      `${t(`incidents.trigger.${incident.trigger}`)}, ${age(incident)}`,
    /** `Anita Rao is responding`, `Nobody has responded yet` */
    standing,
    /** What is known of the patient, a line each: `Fall detected`, `Chest pain, breathless` */
    account,
    /** `26.9124, 75.7873 · 2 min ago` */
    place: ({ lat, lng, locatedAt }: Incident) =>
      lat === null || lng === null || locatedAt === null
        ? t('incidents.card.noPlace')
        : `${lat.toFixed(4)}, ${lng.toFixed(4)} · ${format.ago(locatedAt, now)}`,
  };
}
