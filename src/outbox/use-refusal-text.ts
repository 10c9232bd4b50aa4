import { useTranslation } from 'react-i18next';
import type { OutboxItem } from './item';

/** Why the server refused an item: the problem of a field, where it named one. */
export function useRefusalText(item: OutboxItem | undefined): string | undefined {
  const { t } = useTranslation();
  if (!item?.refusal) return undefined;
  const [problem] = Object.values(item.refusal.fields ?? {});
  return problem ? t(`errors.field.${problem}`) : t(`errors.call.${item.refusal.code}`);
}
