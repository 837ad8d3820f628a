import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { MAX_APPROVAL_ASSETS, MAX_APPROVERS } from '../limits';
import { APPROVAL_RULES, receivedRuleSchema, verdictSchema } from './assets';
import {
  emailSchema,
  idSchema,
  newIdSchema,
  timestampSchema,
  timeZoneSchema,
} from './common';
import { receivedRoleSchema } from './projects';
import { sharedVersionSchema, shareSettingsSchema } from './shares';
import { createTolerantEnum } from './tolerance';

export const APPROVAL_STATES = [
  'open',
  'approved',
  'changes_requested',
  'cancelled',
] as const;
export type ApprovalState = (typeof APPROVAL_STATES)[number];

export const NO_APPROVERS_MESSAGE = 'Add at least one approver.';
const TOO_MANY_APPROVAL_ASSETS_MESSAGE = `A request can have up to ${MAX_APPROVAL_ASSETS} files.`;

const addressListSchema = z
  .array(emailSchema)
  .max(MAX_APPROVERS, `A request can have up to ${MAX_APPROVERS} approvers.`)
  .overwrite(uniq);

export const approvalSettingsSchema = z.object({
  approvers: addressListSchema.min(1, NO_APPROVERS_MESSAGE),
  rule: z.enum(APPROVAL_RULES),
  dueAt: timestampSchema
    .regex(/^2\d{3}-/, 'Choose a due date from 2000 to 2999.')
    .nullable(),
  message: shareSettingsSchema.shape.description,
  /** A setting of the outside approvers' share. */
  watermark: z.boolean(),
});
export type ApprovalSettings = z.infer<typeof approvalSettingsSchema>;

const optionalSettingsShape = {
  ...approvalSettingsSchema.partial().shape,
  /** The IANA time zone of the reminders. Defaults to UTC. */
  timeZone: timeZoneSchema.optional(),
};

export const createApprovalSchema = z.strictObject({
  ...optionalSettingsShape,
  id: newIdSchema,
  /** The request names their newest versions. */
  assetIds: z
    .array(idSchema)
    .min(1, 'Choose at least one file.')
    .max(MAX_APPROVAL_ASSETS, TOO_MANY_APPROVAL_ASSETS_MESSAGE)
    .overwrite(uniq),
  approvers: approvalSettingsSchema.shape.approvers,
});
export type NewApproval = z.infer<typeof createApprovalSchema>;

/** `approvers` replaces the list. The other lists keep what someone else changed meanwhile. */
export const updateApprovalSchema = z.strictObject({
  ...optionalSettingsShape,
  addedApprovers: addressListSchema.optional(),
  removedApprovers: addressListSchema.optional(),
  removedVersionIds: z.array(idSchema).max(MAX_APPROVAL_ASSETS).optional(),
});
export type ApprovalUpdate = z.infer<typeof updateApprovalSchema>;

const approverSchema = z.object({
  email: z.string(),
  /** Null for someone outside the project who has opened none of its shares. */
  name: z.string().nullable(),
  /** They were asked through the request's share. */
  isOutside: z.boolean(),
  /** False once they have lost the project or the share, or the right to approve there. */
  canDecide: z.boolean(),
  hasStoppedMail: z.boolean(),
  /** These three count versions. */
  approvedCount: z.int(),
  rejectedCount: z.int(),
  pendingCount: z.int(),
  decidedAt: timestampSchema.nullable(),
  remindedAt: timestampSchema.nullable(),
});
export type Approver = z.infer<typeof approverSchema>;

const namedVersionSchema = sharedVersionSchema.extend({
  assetId: idSchema,
  name: z.string(),
});

const requestedVersionSchema = namedVersionSchema.extend({
  isLatest: z.boolean(),
  isTrashed: z.boolean(),
  /** By the decisions of this request's approvers alone. */
  verdict: verdictSchema,
  approvedCount: z.int(),
});
export type RequestedVersion = z.infer<typeof requestedVersionSchema>;

export const approvalRequestSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    state: createTolerantEnum(APPROVAL_STATES, 'open'),
    rule: receivedRuleSchema,
    dueAt: timestampSchema.nullable(),
    timeZone: z.string(),
    message: z.string(),
    requesterId: idSchema.nullable(),
    requesterName: z.string().nullable(),
    /** The invite-only share of the approvers outside the project. */
    shareId: idSchema.nullable(),
    watermark: z.boolean(),
    /** The request that asked the same people about newer versions. */
    nextRequestId: idSchema.nullable(),
    canRemind: z.boolean(),
    canAskAgain: z.boolean(),
    approvers: z.array(approverSchema),
    versionCount: z.int(),
    /** The Waiting list holds only the first that is not in the Trash. */
    versions: z.array(requestedVersionSchema),
    /** The time of the approvers' latest standing decision. */
    decidedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ApprovalRequest' });
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

const pendingVersionSchema = namedVersionSchema.extend({
  projectId: idSchema,
  /** The share's title for a user who decides through a share. */
  projectName: z.string(),
  shareToken: z.string().nullable(),
  requesterName: z.string().nullable(),
  dueAt: timestampSchema.nullable(),
});
export type PendingVersion = z.infer<typeof pendingVersionSchema>;

export const waitingListSchema = z.object({
  /** The versions that wait for the user's decision, by due date. */
  forYou: z.array(pendingVersionSchema),
  forOthers: z.array(approvalRequestSchema),
  /** In the last seven days, newest first. */
  signedOff: z.array(approvalRequestSchema),
});
export type WaitingList = z.infer<typeof waitingListSchema>;

const approverCandidateSchema = z.object({
  email: z.string(),
  name: z.string().nullable(),
  /** Null for someone outside the project. */
  role: receivedRoleSchema.nullable(),
  canDecide: z.boolean(),
});
export type ApproverCandidate = z.infer<typeof approverCandidateSchema>;

export const candidateListSchema = z.object({
  items: z.array(approverCandidateSchema),
  /** Whether a live or paused link of the project is watermarked. False for a viewer who may not share. */
  hasWatermarkedLink: z.boolean(),
});
export type CandidateList = z.infer<typeof candidateListSchema>;
