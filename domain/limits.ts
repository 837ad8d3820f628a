const MEBIBYTE = 1024 * 1024;
// The app shows sizes in decimal units, so limits on users' files use them too.
export const MEGABYTE = 1000 ** 2;
export const GIGABYTE = 1000 ** 3;

export const CHUNK_BYTES = 8 * MEBIBYTE;
export const MAX_JSON_BODY_BYTES = MEBIBYTE;
export const MAX_IMAGE_PIXELS = 250_000_000;
export const MAX_DOCUMENT_PAGES = 1000;
export const MAX_DOCUMENT_BYTES = 500 * MEGABYTE;

export const MAX_CAPTION_BYTES = 5 * MEGABYTE;
export const MAX_CUES = 20_000;
export const MAX_CUE_LENGTH = 2000;

export const MAX_ITEM_NAME_LENGTH = 120;
export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_FOLDER_DEPTH = 64;
export const MAX_BULK_ITEMS = 5000;
export const MAX_TIMELINE_CLIPS = 2000;

export const MAX_RATING = 5;
export const MAX_TAGS_PER_ASSET = 50;
export const MAX_TAG_LENGTH = 40;
export const MAX_CUSTOM_FIELDS = 100;
export const MAX_TEXT_VALUE_LENGTH = 1000;

export const MAX_COMMENT_LENGTH = 10_000;
export const MAX_ATTACHMENTS = 5;
export const MAX_ATTACHMENT_BYTES = 25 * MEGABYTE;
export const MAX_DRAWING_POINTS = 20_000;
export const MAX_COMMENT_REACTIONS = 200;
export const MAX_COMMENT_EMOJIS = 20;
export const MAX_EXPORTED_COMMENTS = 50_000;
export const MAX_PDF_COMMENTS = 500;
export const MAX_PDF_TEXT_LENGTH = 200_000;

export const MAX_SHARE_ASSETS = 1000;
export const MAX_RECEIVED_FILES = 1000;
export const DEFAULT_UPLOAD_LIMIT_BYTES = 10 * GIGABYTE;
export const MAX_UPLOAD_LIMIT_BYTES = 1000 * GIGABYTE;

export const MAX_APPROVAL_ASSETS = 200;
export const MAX_APPROVERS = 50;
export const MAX_VERSION_REQUESTS = 10;
export const MAX_WAITING_REQUESTS = 200;
export const MAX_WAITING_VERSIONS = 1000;

// A device holds each of these lists whole.
export const MAX_WORKSPACES_PER_USER = 100;
export const MAX_WORKSPACE_MEMBERS = 2000;
export const MAX_WORKSPACE_PROJECTS = 10_000;
export const MAX_ASSET_VERSIONS = 1000;
export const MAX_PROJECT_COLLECTIONS = 100;

export const MAX_WORKSPACE_API_KEYS = 100;
export const MAX_API_KEY_NAME_LENGTH = 80;
export const MAX_WORKSPACE_WEBHOOKS = 20;
export const MAX_WEBHOOK_URL_LENGTH = 2000;
export const MAX_LISTED_DELIVERIES = 100;
export const DELIVERY_RETENTION_DAYS = 30;

/** The longest that the app offers Undo. A field edit's mail and push wait that long. */
export const MAX_UNDO_OFFER_MS = 20_000;
export const MAX_STACKED_ASSETS = 50;

export const WATERMARK_RETENTION_DAYS = 3;
