import { useState } from 'react';
import { useViewer } from '../../../../shared/api/viewerContext';
import { getInputText } from '../../drafts/drafts';
import {
  suggestMentions,
  type Mentionable,
  type MentionSuggestion,
} from '../../audience/mentions';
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
  /** Set from an insertion until the input's next event, since replacing the text moves its caret. */
  caretRequest: TextSelection | undefined;
  suggestedPeople: MentionSuggestion[];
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
  const { getDraft, dispatchDraft } = useDraftAccess();
  const { holdFrame } = useDraftTime();
  const text = useDraftState(getInputText);
  const [selection, setSelection] = useState(END_OF_TEXT);
  const [caretRequest, setCaretRequest] = useState<TextSelection>();
  const suggestions = suggestMentions(
    text,
    selection.end,
    people.filter(person => person.id !== authorId),
  );

  const changeText = (nextText: string, pickedUserId?: string): void => {
    setCaretRequest(undefined);
    dispatchDraft({ type: 'changeText', text: nextText, pickedUserId });
    holdFrame();
  };

  // A caret at the end stays there when the text is replaced, as for another draft or an edit.
  const changeSelection = (nextSelection: TextSelection): void => {
    const isAtEnd = nextSelection.start >= getInputText(getDraft()).length;
    setCaretRequest(undefined);
    setSelection(isAtEnd ? END_OF_TEXT : nextSelection);
  };

  const replaceUpToCaret = (
    start: number,
    insertion: string,
    pickedUserId?: string,
  ): void => {
    const head = text.slice(0, start) + insertion;
    const caret = { start: head.length, end: head.length };
    changeText(head + text.slice(selection.end), pickedUserId);
    changeSelection(caret);
    setCaretRequest(caret);
  };

  return {
    text,
    caretRequest,
    suggestedPeople: suggestions?.people ?? [],
    changeText,
    changeSelection,
    insertText: insertion => replaceUpToCaret(selection.start, insertion),
    completeMention: ({ id, displayName }) =>
      replaceUpToCaret(
        (suggestions ?? selection).start,
        `@${displayName} `,
        id,
      ),
  };
}
