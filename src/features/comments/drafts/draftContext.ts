import { createRequiredContext } from '../../../shared/createRequiredContext';
import type { DraftStore } from './draftStore';

export const [DraftStoreContext, useDraftStore] =
  createRequiredContext<DraftStore>('DraftStoreContext');
