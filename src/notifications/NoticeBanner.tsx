import { SECOND } from '@dilasa/core/time';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Card, IconButton, Row } from '@/ui';
import { Rise } from '@/ui/Rise';
import { openLink } from './links';
import { pulse } from './vibration';
import type { Notice } from './wording';

const SHOWN_FOR = 8 * SECOND;
const CRITICAL_SHOWN_FOR = 15 * SECOND;

export function NoticeBanner({ notice, onClose }: { notice: Notice; onClose: () => void }) {
  const { t } = useTranslation();
  const { title, body, href, tone, icon } = notice;
  const expire = useEffectEvent(onClose);

  useEffect(() => {
    pulse();
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    const timer = setTimeout(() => expire(), tone === 'critical' ? CRITICAL_SHOWN_FOR : SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [title, body, tone]);

  function open() {
    onClose();
    openLink(href);
  }

  return (
    <Rise distance={-12}>
      <View className="rounded-card bg-card shadow-lg shadow-black/25">
        <Card flush className="flex-row items-center pr-1">
          <View className="flex-1">
            <Row
              icon={icon}
              tone={tone}
              title={title}
              detail={body}
              trailing={null}
              onPress={open}
            />
          </View>
          <IconButton
            variant="plain"
            icon={X}
            label={t('notifications.dismiss')}
            onPress={onClose}
          />
        </Card>
      </View>
    </Rise>
  );
}
