import type { CommentServices } from '../../shared/device/comments';

export const commentServices: CommentServices = {};
