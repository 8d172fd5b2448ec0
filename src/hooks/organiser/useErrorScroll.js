import { useRef } from 'react';
import { Keyboard } from 'react-native';

const FIRST_SECTION_FIELDS = ['title', 'startsAt', 'start'];

/** Scrolls the ride form to its first invalid field: in its first section, below it, or the notes. */
export function useErrorScroll() {
  const scrollRef = useRef(null);
  const firstSectionHeightRef = useRef(0);

  function onFirstSectionLayout(event) {
    firstSectionHeightRef.current = event.nativeEvent.layout.height;
  }

  function scrollToError(errors) {
    const invalidNames = Object.keys(errors);
    Keyboard.dismiss();
    if (invalidNames.some((name) => FIRST_SECTION_FIELDS.includes(name))) {
      scrollRef.current.scrollTo({ y: 0 });
    } else if (invalidNames.some((name) => name !== 'notes')) {
      scrollRef.current.scrollTo({ y: firstSectionHeightRef.current });
    } else {
      scrollRef.current.scrollToEnd();
    }
  }

  return { scrollRef, onFirstSectionLayout, scrollToError };
}
