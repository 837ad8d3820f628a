import type {
  TEST_EVENT,
  WebhookEventType,
} from '../../../domain/schemas/webhooks';
import { i18n } from '../../i18n';

const LABEL_KEYS = {
  'asset.created': 'upload',
  'version.created': 'version',
  'upload.processed': 'preview',
  'comment.created': 'comment',
  'decision.created': 'decision',
  'decision.withdrawn': 'withdrawal',
  'approval.settled': 'settlement',
  'webhook.test': 'test',
} as const satisfies Record<WebhookEventType | typeof TEST_EVENT, string>;

/** A type from a newer server shows as it is. */
export function formatEventType(type: string): string {
  const key = new Map(Object.entries(LABEL_KEYS)).get(type);
  return key ? i18n.t(`events.${key}`, { ns: 'scripting' }) : type;
}
