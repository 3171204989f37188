import { useRef } from 'react';

import { space } from '../styles';

/** Brings the view at `targetRef` to the top of the Screen that has `scrollRef`. */
export function useScrollTarget(sharedScrollRef) {
  const ownScrollRef = useRef(null);
  const scrollRef = sharedScrollRef ?? ownScrollRef;
  const targetRef = useRef(null);
  const done = useRef(false);

  const scrollToTarget = () =>
    targetRef.current?.measureLayout(scrollRef.current.getInnerViewRef(), (_, top) =>
      scrollRef.current?.scrollTo({ y: top - space.lg }),
    );

  /** For `onLayout`: later changes of size must not pull the page back. */
  const scrollOnce = () => {
    if (!done.current) scrollToTarget();
    done.current = true;
  };

  return { scrollRef, targetRef, scrollToTarget, scrollOnce };
}
