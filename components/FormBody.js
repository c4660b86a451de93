import { useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { space } from '../constants/theme';
import { FaultyFields } from '../hooks/useFaultyFields';
import { ScrollBody } from './ScrollBody';
import { Stack } from './Stack';

const topWithin = (frame, view) => new Promise((resolve) => view.measureLayout(frame, (_left, top) => resolve(top)));

/** The scrolling body of a long form. As `submitCount` rises, it brings the first fault into view. */
export function CheckedBody({ submitCount, children }) {
  const [faulty] = useState(() => new Set());
  const scroller = useRef(null);
  const content = useRef(null);

  useEffect(() => {
    if (faulty.size === 0) return;
    Promise.all([...faulty].map((view) => topWithin(content.current, view))).then((tops) =>
      scroller.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - space.xxl), animated: false }),
    );
  }, [submitCount, faulty]);

  return (
    <ScrollBody ref={scroller}>
      <Stack ref={content} gap="lg">
        <FaultyFields value={faulty}>{children}</FaultyFields>
      </Stack>
    </ScrollBody>
  );
}

/** A `CheckedBody` for a form from `useSchemaForm`. */
export function FormBody({ form, children }) {
  const { submitCount } = useFormState({ control: form.control });
  return <CheckedBody submitCount={submitCount}>{children}</CheckedBody>;
}
