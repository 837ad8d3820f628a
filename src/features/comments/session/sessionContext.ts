import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Asset, Version } from '../../../../domain/schemas/assets';
import type { Anchor } from '../../../../domain/schemas/comments';
import type { Crop } from '../../../../domain/schemas/crops';
import { createRequiredContext } from '../../../shared/createRequiredContext';
import type { DrawingEditor } from '../../annotations/drawingEditor';
import type { DocumentPaging } from '../../playback/documentPaging';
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
  /** The user's own frame guide. It carries over to the next version's session. */
  chosenCrop: Crop | null;
  /** While this thread is selected, its crop shows in place of `chosenCrop`. */
  cropThreadId: string | null;
  expandedThreadIds: string[];
  /** The thread that the user last selected. One of an earlier version shows its before and after. */
  openThreadId: string | null;
  /** By version id, where the user has overridden whether an earlier version's notes are listed. */
  sectionExpansion: Record<string, boolean>;
  filter: ThreadFilter;
  isFilterSheetOpen: boolean;
  /** Whether the composer shows its toolbar although the draft is empty. */
  isComposing: boolean;
  /** The text input takes the focus, and resets this. */
  isFocusRequested: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  chosenCrop: Crop | null = null,
): SessionStore {
  return createStore<SessionState>(() => ({
    stageMode: 'view',
    drawingTime: null,
    previousDrawing: null,
    selectedCommentId: null,
    revealRequest: null,
    loopingCommentId: null,
    chosenCrop,
    cropThreadId: null,
    expandedThreadIds: [],
    openThreadId: null,
    sectionExpansion: {},
    filter: 'all',
    isFilterSheetOpen: false,
    isComposing: false,
    isFocusRequested: false,
  }));
}

interface CommentSession {
  projectId: string | undefined;
  assetId: string | undefined;
  versionId: string | undefined;
  playhead: Playhead | null;
  paging: DocumentPaging | null;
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

/** Every thread of the version on screen and of earlier ones, oldest first. */
export function useThreads(): Thread[] {
  return useContext(ThreadsContext);
}

/** An earlier version that has notes. */
export interface NoteSection {
  version: Version;
  isExpanded: boolean;
}

/** Newest first. */
export const NoteSectionsContext = createContext<NoteSection[]>([]);

export function useSessionState<Value>(
  selector: (state: SessionState) => Value,
): Value {
  return useStore(useCommentSession().store, selector);
}
