import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '@/ui';

export interface Tab {
  /** The route's name within its layout. */
  name: string;
  label: string;
  icon: Glyph;
  /** How many things wait there. */
  badge?: number;
  isUrgent?: boolean;
}

export interface TabListProps {
  tabs: readonly Tab[];
  current: string | undefined;
  onOpen: (name: string) => void;
}

export interface TabPanelsProps {
  /** The content of each tab, by name. */
  scenes: Record<string, ReactNode>;
  current: string | undefined;
}

/** What makes a control one of the tabs, in the pill and in the sidebar alike. */
export function useTabControl({ current, onOpen }: TabListProps) {
  const { t } = useTranslation();
  return ({ name, label, badge }: Tab) =>
    ({
      role: 'tab',
      'aria-selected': name === current,
      'aria-label': badge ? t('ui.waiting', { label, count: badge }) : label,
      onPress: () => onOpen(name),
    }) as const;
}
