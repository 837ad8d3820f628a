import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import type { Anchor } from '../../../../domain/schemas/comments';
import { createRequiredContext } from '../../../shared/createRequiredContext';
import type { DrawingEditor } from '../../annotations/drawingEditor';
import type { DraftDrawing } from '../drafts/draftReducer';
import type { ClipTime, Playhead } from './playhead';
import type { Thread, ThreadFilter } from './threads';

export type StageMode = 'view' | 'anchor' | 'draw';

/** A new object each time the user asks for a comment, even for the one that is selected. */
export interface RevealRequest {
  anchor: Anchor | null;
}

/** The state that the list, the composer and the overlay share while one version is on screen. */
interface SessionState {
  stageMode: StageMode;
  /** The frame under the canvas while `stageMode` is `draw`. */
  drawingTime: ClipTime | null;
  /** What Cancel restores while `stageMode` is `draw`. */
  previousDrawing: DraftDrawing | null;
  /** Set by a tap, and by the playhead during playback. */
  selectedCommentId: string | null;
  revealRequest: RevealRequest | null;
  loopingCommentId: string | null;
  expandedThreadIds: string[];
  filter: ThreadFilter;
  /** Whether the composer shows its toolbar although the draft is empty. */
  isComposing: boolean;
  /** The text input takes the focus, and resets this. */
  isFocusRequested: boolean;
}

type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    stageMode: 'view',
    drawingTime: null,
    previousDrawing: null,
    selectedCommentId: null,
    revealRequest: null,
    loopingCommentId: null,
    expandedThreadIds: [],
    filter: 'all',
    isComposing: false,
    isFocusRequested: false,
  }));
}

interface CommentSession {
  assetId: string | undefined;
  versionId: string | undefined;
  playhead: Playhead | null;
  store: SessionStore;
  drawingEditor: DrawingEditor;
}

export const [CommentSessionContext, useCommentSession] =
  createRequiredContext<CommentSession>('CommentSessionContext');

/** What the comments are about. It has no value while the asset is missing. */
export const [CommentTargetContext, useCommentTarget] = createRequiredContext<{
  asset: Asset;
  version: Version;
}>('CommentTargetContext');

export const ThreadsContext = createContext<Thread[]>([]);

/** Every thread of the version on screen, oldest first. */
export function useThreads(): Thread[] {
  return useContext(ThreadsContext);
}

export function useSessionState<Value>(
  selector: (state: SessionState) => Value,
): Value {
  return useStore(useCommentSession().store, selector);
}
