import type { Page } from '@dilasa/core/api';
import type { Message } from '@dilasa/core/chat';
import { itemsOf } from '@/api/paging';

/** Inserts `message` into the newest page by position. A known id leaves `pages` unchanged. */
export function insertMessage(pages: Page<Message>[], message: Message): Page<Message>[] {
  const [newestPage, ...olderPages] = pages;
  if (!newestPage || itemsOf({ pages }).some(({ id }) => id === message.id)) return pages;
  const items = [message, ...newestPage.items].sort((a, b) => b.position - a.position);
  return [{ ...newestPage, items }, ...olderPages];
}

/** Positions are consecutive from 1, so a gap means that a `chat:message` event was missed. */
export function hasPositionGap(pages: Page<Message>[]): boolean {
  const positions = itemsOf({ pages }).map(({ position }) => position);
  const hasOlderPage = Boolean(pages.at(-1)?.nextCursor);
  const newestPosition = positions[0] ?? 0;
  const oldestPosition = hasOlderPage ? Math.min(...positions) : 1;
  return positions.length !== newestPosition - oldestPosition + 1;
}
