import type { Lesson } from '@dilasa/core/training';
import { openBrowserAsync } from 'expo-web-browser';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Sheet, Text, TextLink } from '@/ui';

export function Sources({ lesson: { sources } }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openSource(url: string) {
    // On iOS an open sheet would cover the in-app browser.
    setIsOpen(false);
    void openBrowserAsync(url);
  }

  return (
    <>
      <Card flush>
        <Row
          icon={BookOpen}
          tone="muted"
          title={t('training.sources.title')}
          detail={t('training.sources.count', { count: sources.length })}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      <Sheet visible={isOpen} title={t('training.sources.title')} onClose={() => setIsOpen(false)}>
        <Text variant="detail">{t('training.sources.note')}</Text>
        <Card className="gap-2">
          {sources.map(({ title, url }) => (
            <TextLink key={url} label={title} onPress={() => openSource(url)} />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
