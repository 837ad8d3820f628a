import { union } from 'es-toolkit';
import { useState } from 'react';
import { useViewer } from '../../../../shared/api/viewerContext';
import { getInputText } from '../../drafts/drafts';
import { suggestMentions, type Mentionable } from '../../audience/mentions';
import {
  useDraftAudience,
  useMentionablePeople,
} from '../../audience/useAudience';
import { useDraftAccess, useDraftState } from '../../drafts/useDraft';
import { useDraftTime } from './useDraftTime';

export interface TextSelection {
  start: number;
  end: number;
}

interface ComposerText {
  text: string;
  suggestedPeople: Mentionable[];
  changeText(text: string): void;
  changeSelection(selection: TextSelection): void;
  /** Replaces the selection, or inserts at the caret. */
  insertText(insertion: string): void;
  completeMention(person: Mentionable): void;
}

const END_OF_TEXT: TextSelection = { start: Infinity, end: Infinity };

/** The composer's text with its caret, for inserting emoji and completing mentions. */
export function useComposerText(): ComposerText {
  const { authorId } = useViewer().author;
  const people = useMentionablePeople(useDraftAudience().audience);
  const { getDraft, updateDraft } = useDraftAccess();
  const { holdFrame } = useDraftTime();
  const text = useDraftState(getInputText);
  const [selection, setSelection] = useState(END_OF_TEXT);
  const suggestions = suggestMentions(
    text,
    selection.end,
    people.filter(person => person.id !== authorId),
  );

  const changeText = (nextText: string): void => {
    const { edit } = getDraft();
    updateDraft(
      edit ? { edit: { ...edit, text: nextText } } : { text: nextText },
    );
    holdFrame();
  };

  // A caret at the end stays there when the text is replaced, as for another draft or an edit.
  const changeSelection = (nextSelection: TextSelection): void => {
    const isAtEnd = nextSelection.start >= getInputText(getDraft()).length;
    setSelection(isAtEnd ? END_OF_TEXT : nextSelection);
  };

  const replaceUpToCaret = (start: number, insertion: string): void => {
    const head = text.slice(0, start) + insertion;
    changeText(head + text.slice(selection.end));
    changeSelection({ start: head.length, end: head.length });
  };

  return {
    text,
    suggestedPeople: suggestions?.people ?? [],
    changeText,
    changeSelection,
    insertText: insertion => replaceUpToCaret(selection.start, insertion),
    completeMention: ({ id, displayName }) => {
      replaceUpToCaret((suggestions ?? selection).start, `@${displayName} `);
      updateDraft({ pickedUserIds: union(getDraft().pickedUserIds, [id]) });
    },
  };
}
