import type { PatientSummary } from '@dilasa/core/patients';
import { overviewOf } from '@dilasa/core/readings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertPill } from '@/alerts/AlertPill';
import { urgencyOf } from '@/alerts/look';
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
export function useRowStatus({ topAlert, openAlerts, status, latest }: PatientSummary): RowStatus {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useAlertWording();
  const now = useNow();
  const cause = useSosCause(topAlert);

  function ofReadings(): RowStatus {
    const overview = overviewOf(latest, now);
    switch (overview.state) {
      case 'none':
        return { detail: t('patients.row.noReading') };
      case 'silent':
        return {
          detail: t('patients.row.silentFor', { count: overview.days }),
          pill: <StandingPill standing="stale" label={t('patients.row.silent')} />,
        };
      case 'out_of_range':
        return {
          detail: t('patients.row.acknowledged', { reading: wording.reading(overview.worst) }),
          pill: <StandingPill standing={overview.finding} />,
        };
      default:
        return {
          detail: t('patients.row.lastReading', { ago: format.ago(overview.lastAt, now) }),
          pill: overview.state === 'in_range' && <StandingPill standing="in_range" />,
        };
    }
  }

  if (topAlert) {
    return {
      detail: wording.withAge(topAlert, cause),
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
