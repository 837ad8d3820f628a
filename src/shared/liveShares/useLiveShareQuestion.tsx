import { skipToken, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cacheKeys } from '../api/cacheKeys';
import { getErrorMessage } from '../api/requestError';
import { useApi } from '../api/viewerContext';
import { Row } from '../ui/Row';
import { LiveShareQuestion, type LiveShareChoice } from './LiveShareQuestion';
import { fetchLiveShareSummary, type ShareCreator } from './liveSharesApi';

interface QuestionState {
  element: ReactNode;
  /** Also true when there is no live share to ask about. */
  isAnswered: boolean;
  revokeShares: boolean;
}

/** Asks whether to revoke the live shares of someone who is losing access. Null clears the answer. */
export function useLiveShareQuestion(
  creator: ShareCreator | null,
): QuestionState {
  const { t } = useTranslation();
  const api = useApi();
  const [choice, setChoice] = useState<LiveShareChoice | null>(null);
  const {
    data: summary,
    error,
    refetch,
  } = useQuery({
    queryKey: [...cacheKeys.shares, 'live', creator],
    queryFn: creator ? () => fetchLiveShareSummary(api, creator) : skipToken,
    gcTime: 0,
  });
  if (!creator && choice) {
    setChoice(null);
  }
  const element = summary
    ? summary.count > 0 && (
        <LiveShareQuestion
          summary={summary}
          value={choice}
          onChange={setChoice}
        />
      )
    : error && (
        <Row
          icon="refresh"
          label={t('retry')}
          description={getErrorMessage(error)}
          onPress={() => refetch()}
        />
      );
  return {
    element,
    isAnswered: summary?.count === 0 || choice !== null,
    revokeShares: choice === 'revoke',
  };
}
