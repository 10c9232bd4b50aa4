import { staffRoles, type StaffRole } from '@dilasa/core/people';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryView, Row, RowGroup, Screen, ScreenHeader, Section, useWide } from '@/ui';
import { AddStaffSheet } from './AddStaffSheet';
import { useStaff } from './queries';
import { StaffRow } from './StaffRow';

export function StaffScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const staff = useStaff();
  const [adding, setAdding] = useState<{ role?: StaffRole }>();

  return (
    <Screen wide>
      <ScreenHeader
        back={!wide}
        eyebrow={t('staff.eyebrow')}
        title={t('staff.title')}
        action={
          <Button
            size="small"
            icon={Plus}
            label={t('staff.add')}
            accessibilityLabel={t('staff.addTitle')}
            onPress={() => setAdding({})}
          />
        }
      />
      <QueryView query={staff}>
        {(members) =>
          staffRoles.map((role) => {
            const colleagues = members.filter((member) => member.role === role);
            return (
              <Section key={role} title={t(`staff.groups.${role}`)}>
                <RowGroup>
                  {colleagues.map((member) => (
                    <StaffRow key={member.id} member={member} role={role} />
                  ))}
                  {colleagues.length === 0 && (
                    <Row
                      icon={Plus}
                      title={t(`staff.addOne.${role}`)}
                      detail={t('staff.needed')}
                      onPress={() => setAdding({ role })}
                    />
                  )}
                </RowGroup>
              </Section>
            );
          })
        }
      </QueryView>
      {adding && <AddStaffSheet role={adding.role} onClose={() => setAdding(undefined)} />}
    </Screen>
  );
}
