import { useEffect, useState } from 'react';

/** A pause in typing, in milliseconds. */
const PAUSE = 200;

/** The text, once it has stopped changing. */
export function useSettled(text: string) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
