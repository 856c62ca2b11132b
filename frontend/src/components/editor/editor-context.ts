import { createContext, use } from 'react';
import type { HostInstance } from 'react-native';
import type { AdForm, FormReading } from '../../utils/ad-form';
import type { QuestionName } from '../../utils/ad-steps';
import type { Draft } from '../../utils/draft';

/** What the questions of every step need from the editor around them. */
export type Editor = {
  draft: Draft;
  reading: FormReading;
  answer: (answers: Partial<AdForm>) => void;
  /** Holds back a field's error until the typing pauses. */
  setTyping: (name: QuestionName | null) => void;
  getError: (name: QuestionName) => string | undefined;
  /** The question to bring into view. It is a new object for each request. */
  wanted: { name: QuestionName } | null;
  scrollTo: (question: HostInstance) => void;
};

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('Questions belong inside the ad editor.');
  return editor;
}
