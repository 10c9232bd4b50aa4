import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { Card, Row, TextLink } from '@/ui';
import { TakenAtSheet } from './TakenAtSheet';

interface TakenAtProps {
  /** Null for the moment of saving. */
  value: string | null;
  onChange: (takenAt: string | null) => void;
}

export function TakenAt({ value, onChange }: TakenAtProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [isOpen, setOpen] = useState(false);

  return (
    <Card flush>
      <Row
        icon={Clock}
        title={t(`readings.takenAt.${value ? 'earlier' : 'now'}`)}
        detail={value ? format.dayTime(value, now) : format.time(now)}
        trailing={
          <TextLink
            label={t('common.change')}
            accessibilityLabel={t('readings.takenAt.change')}
            onPress={() => setOpen(true)}
          />
        }
      />
      {isOpen && (
        <TakenAtSheet
          initial={value ?? now}
          onClose={() => setOpen(false)}
          onPick={(takenAt) => {
            onChange(takenAt);
            setOpen(false);
          }}
        />
      )}
    </Card>
  );
}
