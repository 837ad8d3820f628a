import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Asset } from '../../../../../domain/schemas/assets';
import { SPACE } from '../../../../shared/theme/metrics';
import { Text } from '../../../../shared/ui/Text';
import {
  breakFieldLines,
  FIELD_LINE_HEIGHT,
  isCompactWidth,
  isControlField,
  listLineFields,
  PATH_FIELD,
} from '../../fieldLines';
import { formatFieldText, formatInlineFieldText } from '../../fieldText';
import { useTileSettings } from '../../tileContext';
import { getTableColumnWidth } from '../../tileMetrics';
import { FieldControl } from './FieldControl';
import { FolderPath } from './FolderPath';

/** The space that a grid tile reserves for the lines after its first `shownCount`. */
export function BlankLines({ shownCount }: { shownCount: number }): ReactNode {
  const { fieldLineCount, fontScale } = useTileSettings();
  const height = (fieldLineCount - shownCount) * FIELD_LINE_HEIGHT * fontScale;
  return <View style={[styles.blankLines, { height }]} />;
}

/** The visible fields under a name, without the blank ones. */
export function FieldLines({ asset }: { asset: Asset }): ReactNode {
  const {
    view,
    metrics,
    fontScale,
    fields,
    people,
    showsPaths,
    fieldLineCount,
  } = useTileSettings();
  const width = metrics.textWidth / fontScale;
  const height = FIELD_LINE_HEIGHT * fontScale;
  const texts = new Map(
    view.visibleFields
      .filter(key => !isControlField(key))
      .map(key => [key, formatInlineFieldText(key, asset, fields, people)]),
  );
  const lines = breakFieldLines(
    listLineFields(
      view.visibleFields.filter(key => isControlField(key) || texts.get(key)),
      showsPaths,
    ),
    width,
  );
  const isCompact = isCompactWidth(width);
  const controlLineStyle = [
    styles.controlLine,
    !isCompact && (metrics.variant === 'grid' ? styles.spread : styles.spaced),
    { height },
  ];

  const lineElements = lines.map((keys, index) =>
    keys.every(key => !texts.has(key)) ? (
      <View key={index} style={controlLineStyle}>
        {keys[0] === PATH_FIELD && <FolderPath folderId={asset.folderId} />}
        {keys.filter(isControlField).map(key => (
          <FieldControl
            key={key}
            field={key}
            asset={asset}
            isCompact={isCompact}
          />
        ))}
      </View>
    ) : (
      <View key={index} style={[styles.textLine, { height }]}>
        <Text size={isCompact ? 11 : 12} color="inkSoft" numberOfLines={1}>
          {keys.map(key => texts.get(key)).join(' · ')}
        </Text>
      </View>
    ),
  );
  return (
    <>
      {lineElements}
      {metrics.variant === 'grid' && lines.length < fieldLineCount && (
        <BlankLines shownCount={lines.length} />
      )}
    </>
  );
}

/** The visible fields as the cells of a table row. */
export function FieldCells({ asset }: { asset: Asset }): ReactNode {
  const { view, fields, people } = useTileSettings();
  return view.visibleFields.map(key => {
    const width = getTableColumnWidth(key);
    return isControlField(key) ? (
      <View key={key} style={[styles.controlCell, { width }]}>
        <FieldControl field={key} asset={asset} />
      </View>
    ) : (
      <View key={key} style={[styles.textCell, { width }]}>
        <Text size={13} color="inkSoft" numberOfLines={1}>
          {formatFieldText(key, asset, fields, people)}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  controlLine: { flexDirection: 'row', gap: 4, pointerEvents: 'box-none' },
  spread: { justifyContent: 'space-between' },
  spaced: { gap: SPACE.sm },
  textLine: { justifyContent: 'center', pointerEvents: 'none' },
  blankLines: { pointerEvents: 'none' },
  controlCell: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    paddingRight: SPACE.sm,
    pointerEvents: 'box-none',
  },
  textCell: { paddingRight: SPACE.sm, pointerEvents: 'none' },
});
