import { formatPhone } from '@dilasa/core/input';
import type { Contact } from '@dilasa/core/people';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { dial } from '@/platform/dialler';
import { useUser } from '@/session/store';
import { Avatar, IconButton, Row, Text } from '@/ui';

export function ContactRow({ contact: { id, name, role, phone } }: { contact: Contact }) {
  const { t } = useTranslation();
  const isSelf = useUser().id === id;
  return (
    <Row
      leading={<Avatar name={name} />}
      title={isSelf ? t('staff.you', { name }) : name}
      detail={t(`common.roles.${role}`)}
      trailing={
        !isSelf && (
          <IconButton
            icon={Phone}
            label={t('common.callPerson', { name })}
            onPress={() => dial(phone)}
          />
        )
      }
    >
      <Text variant="detail" selectable>
        {formatPhone(phone)}
      </Text>
    </Row>
  );
}
