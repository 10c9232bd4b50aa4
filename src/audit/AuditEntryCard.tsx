import type { AuditEntry } from '@dilasa/core/audit';
import { View } from 'react-native';
import { Card, IconTile, Text } from '@/ui';
import { describeEntry, formatTimestamp } from './describe-entry';
import { useFormatters } from './formatters';
import { ACTION_ICONS } from './icons';

export function AuditEntryCard({ entry }: { entry: AuditEntry }) {
  const formatters = useFormatters();
  const { t } = formatters;
  const { action, actor, at } = entry;
  const author = actor ? `${actor.name}, ${t(`common.roles.${actor.role}`)}` : t('common.appName');

  return (
    <Card className="flex-row gap-3">
      <IconTile
        icon={ACTION_ICONS[action]}
        tone={action === 'emergency_access' ? 'warning' : 'accent'}
      />
      <View className="flex-1 gap-1">
        <Text variant="strong">{t(`audit.actions.${action}`)}</Text>
        {describeEntry(formatters, entry).map((line, index) => (
          <Text key={index} variant="detail" tone="ink">
            {line}
          </Text>
        ))}
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" className="shrink">
            {author}
          </Text>
          <Text variant="caption">{formatTimestamp(formatters, at)}</Text>
        </View>
      </View>
    </Card>
  );
}
