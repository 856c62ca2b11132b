import { useEffect, useState } from 'react';
import { useDraftActivityStore } from '../../stores/drafts';
import type { FormReading } from '../../utils/ad-form';
import {
  type AdStep,
  type Gap,
  listGaps,
  type QuestionName,
  toGaps,
} from '../../utils/ad-steps';
import type { Draft } from '../../utils/draft';

const TYPING_PAUSE_MS = 1000;

type Gaps = {
  all: Gap[];
  /** A missing answer is an error only once its step has been revealed by Next or Publish. */
  shown: Gap[];
  reveal: (steps: readonly AdStep[]) => void;
  setTyping: (name: QuestionName | null) => void;
};

export function useGaps({
  draft,
  reading,
}: {
  draft: Draft;
  reading: FormReading;
}): Gaps {
  const activity = useDraftActivityStore(({ syncs }) => syncs[draft.id]);
  const [revealed, setRevealed] = useState<readonly AdStep[]>([]);
  const [typing, setTyping] = useState<{ name: QuestionName | null }>({
    name: null,
  });

  useEffect(() => {
    if (!typing.name) return undefined;
    const timer = setTimeout(() => setTyping({ name: null }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typing]);

  const refused = (typeof activity === 'object' && activity.fields) || {};
  const found = listGaps({ reading, photoCount: draft.photos.length });
  const all = toGaps({
    ...refused,
    ...Object.fromEntries(found.map(({ name, message }) => [name, message])),
  });

  return {
    all,
    shown: all.filter(
      ({ name, step }) =>
        name !== typing.name &&
        (revealed.includes(step) ||
          name in reading.problems ||
          name in refused),
    ),
    reveal: (steps) => {
      setTyping({ name: null });
      setRevealed((before) => [...new Set([...before, ...steps])]);
    },
    setTyping: (name) => setTyping({ name }),
  };
}
