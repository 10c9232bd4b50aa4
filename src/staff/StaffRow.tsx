import type { StaffMember, StaffRole } from '@dilasa/core/people';
import Phone from 'lucide-react-native/icons/phone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dial } from '@/platform/dialler';
import { useUser } from '@/session/store';
import { Avatar, Button, Row, Sheet, Text } from '@/ui';
import { DeactivateSheet } from './DeactivateSheet';
import { staffOption } from './staff-option';

/** A colleague opens to Call and Deactivate. Nobody deactivates themselves. */
export function StaffRow({ member, role }: { member: StaffMember; role: StaffRole }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'actions' | 'deactivate'>();
  const isSelf = useUser().id === member.id;
  const { name } = member;
  const { detail } = staffOption(t, member);
  const close = () => setSheet(undefined);

  return (
    <>
      <Row
        leading={<Avatar name={name} />}
        title={isSelf ? t('staff.you', { name }) : name}
        detail={detail}
        onPress={isSelf ? undefined : () => setSheet('actions')}
      />
      <Sheet
        visible={sheet === 'actions'}
        above={<Text variant="eyebrow">{t(`common.roles.${role}`)}</Text>}
        title={name}
        onClose={close}
      >
        <Text tone="muted">{detail}</Text>
        <Button icon={Phone} label={t('common.call')} onPress={() => dial(member.phone)} />
        <Button
          variant="dangerOutline"
          icon={UserRoundX}
          label={t('staff.deactivate.action')}
          onPress={() => setSheet('deactivate')}
        />
      </Sheet>
      {sheet === 'deactivate' && <DeactivateSheet member={member} role={role} onClose={close} />}
    </>
  );
}
