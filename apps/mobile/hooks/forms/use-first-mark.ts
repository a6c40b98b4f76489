import { createContext, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ComponentRef, RefObject } from 'react';
import type { HostInstance, LayoutChangeEvent, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** How far down the view an error ends, which leaves room above it for the tallest field. */
const MARK_POSITION = 2 / 3;

/** Holds a field's error while it has one. */
type MarkRef = RefObject<HostInstance | null>;

export const MarksContext = createContext<Set<MarkRef> | null>(null);

/** The ref by which the form around a field finds its error. */
export function useMarkRef(): MarkRef {
  const marks = use(MarksContext);
  const markRef: MarkRef = useRef(null);
  useEffect(() => {
    marks?.add(markRef);
    return () => void marks?.delete(markRef);
  }, [marks]);
  return markRef;
}

interface FirstMark {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<ComponentRef<typeof View> | null>;
  marks: Set<MarkRef>;
  onLayout(event: LayoutChangeEvent): void;
}

function bottomOf(mark: HostInstance, content: HostInstance): Promise<number> {
  return new Promise((resolve) =>
    mark.measureLayout(content, (_x, y, _width, height) => resolve(y + height)),
  );
}

/** After each save that leaves fields marked, scrolls to the highest of them. */
export function useFirstMark(submitCount: number): FirstMark {
  const scrollRef: FirstMark['scrollRef'] = useRef(null);
  const contentRef: FirstMark['contentRef'] = useRef(null);
  const viewHeight = useRef(0);
  const [marks] = useState(() => new Set<MarkRef>());
  const animated = !useReducedMotion();

  const shownMarks = (): HostInstance[] => [...marks].flatMap((mark) => mark.current ?? []);

  const reveal = useEffectEvent(async () => {
    if (shownMarks().length === 0) return;
    // The scroll view follows a closing keyboard frame by frame, which would undo this scroll.
    await KeyboardController.dismiss();
    // Android scrolls before it draws the same frame's errors, and would stop short of the last.
    await new Promise(requestAnimationFrame);

    const content = contentRef.current;
    if (!content || shownMarks().length === 0) return;
    const bottoms = await Promise.all(shownMarks().map((mark) => bottomOf(mark, content)));
    const y = Math.min(...bottoms) - viewHeight.current * MARK_POSITION;
    scrollRef.current?.scrollTo({ y: Math.max(y, 0), animated });
  });
  useEffect(() => void reveal(), [submitCount]);

  return {
    scrollRef,
    contentRef,
    marks,
    onLayout({ nativeEvent }) {
      viewHeight.current = nativeEvent.layout.height;
    },
  };
}
