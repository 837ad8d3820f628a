import type { Status } from '../../../../domain/schemas/assets';

/** Something that a viewer did. The outbox stores this shape, so a released variant must stay readable. */
export type Activity =
  | { type: 'comment'; commentId: string }
  | { type: 'upload'; assetId: string; versionNumber: number }
  | {
      type: 'status';
      assetIds: string[];
      status: Status;
      /** As in the `notifications` table. */
      versionId?: string;
      versionNumber?: number;
    }
  | { type: 'share_view'; shareId: string };

export type ActivityOf<Type> = Extract<Activity, { type: Type }>;
