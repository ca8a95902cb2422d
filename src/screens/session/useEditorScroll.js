import { useEffect, useRef } from 'react';

const EDITOR_MARGIN = 12;

/**
 * Keeps the current set in view as it moves down the card and as the rest timer or the keypad
 * shrinks the viewport. A new `cardId` starts again from the top. When the banner above the card
 * appears, it stays in view until the next touch.
 */
export function useEditorScroll(cardId, isBannerVisible) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const editorRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const isPinnedToTopRef = useRef(false);

  useEffect(() => {
    isPinnedToTopRef.current = isBannerVisible;
  }, [isBannerVisible]);

  useEffect(() => {
    if (viewportRef.current.offset === 0) return;
    viewportRef.current.offset = 0;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [cardId, isBannerVisible]);

  function revealEditor() {
    editorRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      if (isPinnedToTopRef.current) return;
      const viewport = viewportRef.current;
      const minOffset = top + height + EDITOR_MARGIN - viewport.height;
      const offset = Math.min(top, Math.max(minOffset, viewport.offset));
      if (viewport.height > 0 && offset !== viewport.offset) {
        scrollRef.current?.scrollTo({ y: offset });
      }
    });
  }

  return {
    contentRef,
    editorProps: { ref: editorRef, onLayout: revealEditor },
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 50,
      onContentSizeChange: revealEditor,
      onTouchStart() {
        isPinnedToTopRef.current = false;
      },
      onScroll({ nativeEvent }) {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        viewportRef.current.height = nativeEvent.layout.height;
        revealEditor();
      },
    },
  };
}
