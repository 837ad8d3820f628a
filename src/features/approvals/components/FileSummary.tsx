import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

/** On a narrower screen, a full thumbnail and a button would leave the text no room. */
const MIN_WIDTH_FOR_FULL_THUMBNAIL = 360;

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
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_THUMBNAIL;
  return (
    <View style={styles.summary}>
      <MediaThumbnail
        thumbKey={version?.thumbKey ?? null}
        kind={version?.kind ?? 'file'}
        style={isNarrow ? styles.smallThumbnail : styles.thumbnail}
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
  thumbnail: { width: 88, height: 50 },
  smallThumbnail: { width: 52, height: 40 },
  lines: { flex: 1, gap: 1 },
});
