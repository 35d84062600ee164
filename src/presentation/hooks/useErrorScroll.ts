import { type EffectCallback, type RefObject, useCallback, useEffect, useState } from 'react';
import { Dimensions, Keyboard, type View } from 'react-native';

import { spacing } from '../theme';

interface Scrollable {
  scrollTo(offset: { y: number }): void;
}

/**
 * Returns the offset that shows `field` from its top or, if it is tall, its closing error line.
 * It is 0 for a field in the top half of the window, unless the keyboard is open.
 */
function measureScrollOffset(field: View, container: View): Promise<number> {
  const visibleHeight = Dimensions.get('window').height / 2;
  return new Promise(resolve =>
    field.measureLayout(container, (_left, top, _width, height) => {
      const overflow = top + height - visibleHeight;
      const isInFirstView = overflow <= 0 && !Keyboard.isVisible();
      resolve(isInFirstView ? 0 : Math.max(top - spacing.md, overflow));
    }),
  );
}

/**
 * Returns the value for `InvalidFieldsContext`, and an effect callback that scrolls to the topmost
 * invalid field of `contentRef`.
 */
export function useErrorScroll(
  scrollRef: RefObject<Scrollable | null>,
  contentRef: RefObject<View | null>,
) {
  const [invalidFields] = useState(() => new Set<View>());
  const scrollToFirstError = useCallback(() => {
    // Fields show their errors in their own renders, which can follow this one.
    const frame = requestAnimationFrame(async () => {
      const offsets = await Promise.all(
        [...invalidFields].map(field => measureScrollOffset(field, contentRef.current!)),
      );
      if (offsets.length > 0) {
        scrollRef.current?.scrollTo({ y: Math.min(...offsets) });
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [invalidFields, scrollRef, contentRef]);
  return { invalidFields, scrollToFirstError };
}

/** Runs `effect` for each value of `submitCount` above 0. */
export function useSubmitEffect(submitCount: number, effect: EffectCallback): void {
  useEffect(() => (submitCount > 0 ? effect() : undefined), [submitCount, effect]);
}
