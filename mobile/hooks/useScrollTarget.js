import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { space } from '../styles';

/** Brings the view at `targetRef` to the top of the Screen that has `scrollRef`. */
export function useScrollTarget(sharedScrollRef) {
  const ownScrollRef = useRef(null);
  const scrollRef = sharedScrollRef ?? ownScrollRef;
  const targetRef = useRef(null);
  const done = useRef(false);
  const awaitingReturn = useRef(false);

  const scrollToTarget = useCallback(
    () =>
      targetRef.current?.measureLayout(scrollRef.current.getInnerViewRef(), (_, top) =>
        scrollRef.current?.scrollTo({ y: top - space.lg }),
      ),
    [scrollRef],
  );

  /** For `onLayout`: later changes of size must not pull the page back. */
  const scrollOnce = () => {
    if (!done.current) scrollToTarget();
    done.current = true;
  };

  /** For a screen that is about to be covered, when it can't be measured. */
  const scrollOnReturn = () => (awaitingReturn.current = true);
  useFocusEffect(
    useCallback(() => {
      if (awaitingReturn.current) scrollToTarget();
      awaitingReturn.current = false;
    }, [scrollToTarget]),
  );

  return { scrollRef, targetRef, scrollToTarget, scrollOnce, scrollOnReturn };
}
