import { useRef } from 'react';

import { space } from '../../styles';

/** `scrollRef` goes on the screen, and `cited` on the view to scroll to, once, when it is laid out. */
export function useScrollToCited() {
  const scrollRef = useRef(null);
  const viewRef = useRef(null);
  const done = useRef(false);
  const onLayout = () => {
    if (done.current) return;
    done.current = true;
    viewRef.current.measureLayout(scrollRef.current.getInnerViewRef(), (x, y) =>
      scrollRef.current?.scrollTo({ y: y - space.xxl, animated: false }),
    );
  };
  return { scrollRef, cited: { ref: viewRef, onLayout, testID: 'cited' } };
}
