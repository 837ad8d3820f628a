import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  ApprovalRequest,
  PendingVersion,
} from '../../../../domain/schemas/approvals';
import { MediaThumbnail } from '../../../shared/ui/MediaThumbnail';
import { Text } from '../../../shared/ui/Text';
import {
  describeRequestProgress,
  describeRequestStatus,
  formatRequestTitle,
  type StatusLine,
} from '../describeRequest';
import { StatusText } from './StatusText';

const THUMBNAIL_SIZE = { width: 88, height: 50 };

interface Props {
  version: Pick<PendingVersion, 'kind' | 'thumbKey'> | undefined;
  title: string;
  details: string;
  status: StatusLine | null;
}

export function FileSummary({
  version,
  title,
  details,
  status,
}: Props): ReactNode {
  return (
    <View style={styles.summary}>
      <MediaThumbnail
        thumbKey={version?.thumbKey ?? null}
        kind={version?.kind ?? 'file'}
        style={THUMBNAIL_SIZE}
      />
      <View style={styles.lines}>
        <Text size={15} weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text size={12} color="inkSoft" numberOfLines={2}>
          {details}
        </Text>
        {status && <StatusText {...status} />}
      </View>
    </View>
  );
}

export function RequestSummary({
  request,
  now,
}: {
  request: ApprovalRequest;
  now: Date;
}): ReactNode {
  return (
    <FileSummary
      version={request.versions[0]}
      title={formatRequestTitle(request)}
      details={describeRequestProgress(request)}
      status={describeRequestStatus(request, now)}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  lines: { flex: 1, gap: 1 },
});
