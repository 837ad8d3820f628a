export interface CommentServices {}
