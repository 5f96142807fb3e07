import { startTransition, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

const NOTHING = Symbol('nothing');

/**
 * `[settled, settle]`. A new `subject` is unsettled until it has been on the screen for `milliseconds`, or until
 * `settle` is called, so that what can wait never delays its first frame.
 */
export function useSettled(subject, milliseconds = 0) {
  const [settled, setSettled] = useState(NOTHING);
  if (settled !== NOTHING && settled !== subject) setSettled(NOTHING);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setSettled(subject)), milliseconds);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [subject, milliseconds]);
  const shown = useRef(subject);
  useLayoutEffect(() => {
    shown.current = subject;
  }, [subject]);
  return [settled === subject, useCallback(() => setSettled(shown.current), [])];
}
