import { isUnanswered, type Incident } from '@dilasa/core/incidents';
import { SECOND } from '@dilasa/core/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useNow } from '@/api/clock';
import { shortName } from '@/i18n/names';

/** Where a raised SOS stands, for the patient. A screen reader says it as it changes. */
export function useHeadline(incident: Incident): string {
  const { t } = useTranslation();
  const now = useNow(SECOND);
  const { responder, awaitsResponse } = incident;
  const headline =
    responder && !awaitsResponse
      ? t('sos.status.responding', { name: shortName(responder.name) })
      : t(isUnanswered(incident, now) ? 'sos.status.unanswered' : 'sos.status.sent');

  useEffect(() => void AccessibilityInfo.announceForAccessibility(headline), [headline]);
  return headline;
}
