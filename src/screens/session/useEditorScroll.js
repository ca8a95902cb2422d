import { useEffect, useRef } from 'react';

const EDITOR_MARGIN = 12;

/**
 * Keeps the current set in view as it moves down the card and as the rest timer or the keypad
 * shrinks the viewport. A new `cardId` starts again from the top.
 */
export function useEditorScroll(cardId) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const editorRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    viewportRef.current.offset = 0;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [cardId]);

  function revealEditor() {
    editorRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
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
