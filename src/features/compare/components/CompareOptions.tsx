import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Segments } from '../../../shared/ui/Segments';
import { ToggleRow } from '../../../shared/ui/Toggle';
import { useChanges } from '../../changes/changesContext';
import type { CompareSession } from '../compareContext';
import { SIDES } from '../engine/playbackLink';

/** The rows that Compare adds to the Display sheet. */
export function CompareOptions({
  compare,
}: {
  compare: CompareSession;
}): ReactNode {
  const { t } = useTranslation(['compare', 'changes', 'versions']);
  const { status } = useChanges();
  return (
    compare.isLinked && (
      <RowGroup flat>
        <Row
          icon="volume-up-outline"
          label={t('sound.label')}
          trailing={
            <Segments
              label={t('sound.label')}
              value={compare.audibleSide}
              onChange={compare.setAudibleSide}
              options={SIDES.map(value => ({
                value,
                label: t('versions:label', {
                  number: compare.playbacks[value].version.versionNumber,
                }),
              }))}
              style={styles.segments}
            />
          }
        />
        <ToggleRow
          icon="link"
          label={t('match.label')}
          description={
            status.state === 'unavailable'
              ? t(`changes:unavailable.${status.reason}`)
              : t('match.hint')
          }
          checked={compare.offsetFrames === null}
          onChange={followsMatch =>
            compare.setOffsetFrames(followsMatch ? null : 0)
          }
        />
      </RowGroup>
    )
  );
}

const styles = StyleSheet.create({ segments: { minWidth: 112 } });
