import type { PatientSummary } from '@dilasa/core/patients';
import { overviewOf, type Finding } from '@dilasa/core/readings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertPill } from '@/alerts/AlertPill';
import { urgencyOf } from '@/alerts/look';
import { standingOffScale } from '@/alerts/off-scale';
import { useSosCause } from '@/alerts/use-sos-cause';
import { useAlertWording } from '@/alerts/wording';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { StandingPill } from '@/readings/StandingPill';
import { StatusPill } from '@/ui';
import { STATUS_ICONS } from './status-icons';

interface RowStatus {
  detail: string;
  pill?: ReactNode;
}

/** The most pressing thing that is true of a patient, as a line and a pill. */
export function useRowStatus(patient: PatientSummary): RowStatus {
  const { topAlert, openAlerts, status, latest } = patient;
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useAlertWording();
  const now = useNow();
  const cause = useSosCause(topAlert);
  const offScale = standingOffScale(patient);
  const overview = overviewOf(latest, now);

  const acknowledged = (reading: string, finding: Finding): RowStatus => ({
    detail: t('patients.row.acknowledged', { reading }),
    pill: <StandingPill standing={finding} />,
  });

  function ofReadings(): RowStatus {
    if (offScale?.direction) {
      const { direction, severity } = offScale;
      return acknowledged(wording.subject(offScale), { direction, severity });
    }
    switch (overview.state) {
      case 'none':
        return { detail: t('patients.row.noReading') };
      case 'silent':
        return {
          detail: t('patients.row.silentFor', { count: overview.days }),
          pill: <StandingPill standing="stale" label={t('patients.row.silent')} />,
        };
      case 'out_of_range':
        return acknowledged(wording.reading(overview.worst), overview.finding);
      default:
        return {
          detail: t('patients.row.lastReading', { ago: format.ago(overview.lastAt, now) }),
          pill: overview.state === 'in_range' && <StandingPill standing="in_range" />,
        };
    }
  }

  if (topAlert) {
    const lines = [wording.withAge(topAlert, cause)];
    // A silent patient usually has a missed plan alert too, which must not hide the silence.
    if (overview.state === 'silent')
      lines.push(t('patients.row.silentFor', { count: overview.days }));
    return {
      detail: lines.join('\n'),
      pill: <AlertPill urgency={urgencyOf(topAlert)} count={openAlerts} />,
    };
  }
  if (status === 'active') return ofReadings();
  const label = t(`patients.status.${status}.name`);
  return {
    detail: ofReadings().detail,
    pill: <StatusPill tone="muted" icon={STATUS_ICONS[status]} label={label} />,
  };
}
