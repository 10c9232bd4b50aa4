import { formatPhone } from '@dilasa/core/input';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/session/store';
import { Avatar, Card, IconButton, Row } from '@/ui';
import { NameSheet } from './NameSheet';

export function ProfileCard() {
  const { t } = useTranslation();
  const { name, phone } = useUser();
  const [editing, setEditing] = useState(false);
  return (
    <Card flush>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        detail={formatPhone(phone)}
        trailing={
          <IconButton
            icon={Pencil}
            label={t('settings.name.edit')}
            onPress={() => setEditing(true)}
          />
        }
      />
      {editing && <NameSheet name={name} onClose={() => setEditing(false)} />}
    </Card>
  );
}
