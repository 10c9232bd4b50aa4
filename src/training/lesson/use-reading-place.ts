import { SECOND } from '@dilasa/core/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from '@/ui';
import { useThrottled } from './use-throttled';

/** A section's id, or undefined for the opening above them all. */
export type Place = string | undefined;

/** A section is being read once its top is this near the top of the view. */
const READING_LINE = 160;

interface Options {
  sections: string[];
  openAt: Place;
  onReach: (section: string) => void;
}

/** Opens a scrolling lesson at a section, and follows the reader from there. */
export function useReadingPlace({ sections, openAt, onReach }: Options) {
  const scrollRef = useRef<ScrollView>(null);
  // Heights, as the web reports no layout for a section that has only moved.
  const heights = useRef(new Map<Place, number>());
  const hasMoved = useRef(false);
  const [section, setSection] = useState(openAt);
  const reached = useThrottled(SECOND, (place: Place) => place && onReach(place));

  const places = [undefined, ...sections];
  const topOf = (place: Place) =>
    places
      .slice(0, Math.max(0, places.indexOf(place)))
      .reduce((top, above) => top + (heights.current.get(above) ?? 0), 0);

  // Until the reader moves on, the lesson holds its place: pictures that fail shorten the page,
  // and a newer place may still arrive from another device.
  function holdPlace() {
    if (hasMoved.current || !openAt) return;
    scrollRef.current?.scrollTo({ y: topOf(openAt), animated: false });
  }

  const onNewPlace = useEffectEvent(holdPlace);
  useEffect(() => onNewPlace(), [openAt]);

  const measure = (place: Place) => (event: LayoutChangeEvent) => {
    const { height } = event.nativeEvent.layout;
    // A screen under another has no size on the web.
    if (height === 0 || height === heights.current.get(place)) return;
    heights.current.set(place, height);
    if (places.indexOf(place) < places.indexOf(openAt)) holdPlace();
  };

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    if (heights.current.size < places.length) return;
    const line = nativeEvent.contentOffset.y + READING_LINE;
    const current = places.filter((place) => topOf(place) <= line).at(-1);
    if (current === section) return;
    setSection(current);
    if (current !== openAt) hasMoved.current = true;
    if (hasMoved.current) reached.offer(current);
  };

  function scrollTo(place: Place) {
    scrollRef.current?.scrollTo({ y: topOf(place), animated: !useReducedMotion.getState() });
  }

  return { section, scrollRef, onScroll, measure, scrollTo };
}
