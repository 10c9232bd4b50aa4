import { expect, test } from 'vitest';
import { hasPositionGap, insertMessage } from './message-pages';

const createMessage = (position) => ({ id: `id-${position}`, position });

const createPage = (positions, nextCursor = null) => ({
  items: positions.map(createMessage),
  nextCursor,
});

test('a message that arrives out of order is inserted by position', () => {
  expect(insertMessage([createPage([3, 1])], createMessage(2))).toEqual([createPage([3, 2, 1])]);
});

test('a message that an older page holds is not inserted again', () => {
  const pages = [createPage([3], '3'), createPage([2, 1])];
  expect(insertMessage(pages, createMessage(2))).toBe(pages);
});

test.each([
  { positions: [], nextCursor: null, expected: false },
  { positions: [2, 1], nextCursor: null, expected: false },
  { positions: [9, 8], nextCursor: '8', expected: false },
  { positions: [9, 7], nextCursor: '7', expected: true },
  { positions: [2], nextCursor: null, expected: true },
])('hasPositionGap is $expected for $positions', ({ positions, nextCursor, expected }) => {
  expect(hasPositionGap([createPage(positions, nextCursor)])).toBe(expected);
});
