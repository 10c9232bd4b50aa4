import type { Message } from '@dilasa/core/chat';
import type { ReactElement, Ref } from 'react';

export interface MessageListHandle {
  scrollToNewest: () => void;
}

export interface MessageListProps {
  ref: Ref<MessageListHandle>;
  /** Newest first. */
  messages: Message[];
  renderMessage: (message: Message, index: number) => ReactElement;
  /** Rendered above the oldest message. */
  header: ReactElement | null;
  /** Rendered below the newest message. */
  footer: ReactElement;
  emptyState: ReactElement;
  onOldestReached: (() => void) | undefined;
}
