import type { AuditEntry } from '@dilasa/core/audit';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useAlertWording } from '@/alerts/wording';
import { useFormat } from '@/i18n/format';
import { useVitalWording } from '@/readings/wording';

/** The formatters of the features whose values appear in audit entries. */
export const useFormatters = () => ({
  t: useTranslation().t,
  format: useFormat(),
  vitals: useVitalWording(),
  alerts: useAlertWording(),
});

export type Formatters = ReturnType<typeof useFormatters>;

export type DetailOf<Action extends AuditEntry['action']> = NonNullable<
  (AuditEntry & { action: Action })['detail']
>;

/** `to`, followed by `from` if there was a different earlier value. */
export const formatChange = (t: TFunction, from: string | undefined, to: string) =>
  from === undefined || from === to ? to : t('audit.change', { from, to });
