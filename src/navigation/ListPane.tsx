import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/session/store';
import { Screen, ScreenHeader, useWide } from '@/ui';
import { SettingsButton } from './SettingsButton';

interface ListPaneProps extends PropsWithChildren {
  title: string;
  /** A count, which the user's role stands in for until it is known. */
  eyebrow: string | undefined;
  action?: ReactNode;
  /** Stays in view under the title. */
  controls?: ReactNode;
}

/** The first screen of a staff tab, around its `PagedList`. */
export function ListPane({ title, eyebrow, action, controls, children }: ListPaneProps) {
  const { t } = useTranslation();
  const { role } = useUser();
  const hasSidebar = useWide();
  return (
    <Screen
      wide
      scroll={false}
      header={
        <>
          <ScreenHeader
            eyebrow={eyebrow ?? t(`common.roles.${role}`)}
            title={title}
            action={
              <>
                {action}
                {!hasSidebar && <SettingsButton />}
              </>
            }
          />
          {controls}
        </>
      }
    >
      {children}
    </Screen>
  );
}
