import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDialog, type DialogProps } from '../shared/hooks/useDialog';
import { SPACE } from '../shared/theme/metrics';
import { useTheme } from '../shared/theme/theme';
import { Button } from '../shared/ui/Button';
import { InlineError } from '../shared/ui/InlineError';
import { Sheet } from '../shared/ui/Sheet';
import { Text } from '../shared/ui/Text';
import { selectProjectState } from './selectors';
import type { ProjectState } from './state';
import { useSync, useSyncState } from './syncContext';

interface LoadRequirement {
  projectId: string;
  /** One of the rules in loadProgress.ts. */
  isMet: (project: ProjectState) => boolean;
  /** Says what waits for the records. */
  message: string;
  /** Offers to continue without them. */
  skipLabel?: string;
}

type LoadOutcome = 'loaded' | 'skipped';

export interface LoadGuard {
  /** Render this once, in the screen that calls `waitForLoad`. */
  sheet: ReactNode;
  /** Resolves to null if the user cancels. */
  waitForLoad(requirement: LoadRequirement): Promise<LoadOutcome | null>;
}

function LoadingSheet({
  visible,
  input: { projectId, isMet, message, skipLabel },
  onAnswer,
}: DialogProps<LoadRequirement, LoadOutcome>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sync = useSync();
  const isLoaded = useSyncState(state =>
    isMet(selectProjectState(state, projectId)),
  );
  const error = useSyncState(
    state => selectProjectState(state, projectId).error,
  );

  useEffect(() => {
    if (visible && isLoaded) {
      onAnswer('loaded');
    }
  }, [visible, isLoaded, onAnswer]);

  return (
    <Sheet
      visible={visible}
      title={t(error ? 'loadGuard.failed' : 'loadGuard.loading')}
      onClose={() => onAnswer(null)}
    >
      <View style={styles.content}>
        <View style={styles.status}>
          {!error && (
            <ActivityIndicator aria-label={t('loading')} color={colors.tint} />
          )}
          <Text color="inkSoft" style={styles.message}>
            {message}
          </Text>
        </View>
        {error && (
          <>
            <InlineError message={error.message} />
            <Button
              label={t('retry')}
              onPress={() => sync.pullProject(projectId)}
            />
          </>
        )}
        {skipLabel !== undefined && (
          <Button
            variant="outlined"
            label={skipLabel}
            onPress={() => onAnswer('skipped')}
          />
        )}
        <Button
          variant="quiet"
          label={t('cancel')}
          onPress={() => onAnswer(null)}
        />
      </View>
    </Sheet>
  );
}

/** Holds back an action that would miss records of a partly loaded project, and shows why. */
export function useLoadGuard(): LoadGuard {
  const sync = useSync();
  const { element, open } = useDialog(LoadingSheet);
  return {
    sheet: element,
    waitForLoad: async requirement =>
      requirement.isMet(
        selectProjectState(sync.store.getState(), requirement.projectId),
      )
        ? 'loaded'
        : open(requirement),
  };
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginBottom: SPACE.xs,
  },
  message: { flex: 1 },
});
