import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import {
  ASPECTS,
  LAYOUTS,
  THUMB_SCALINGS,
  THUMB_SIZES,
} from '../../../../../domain/schemas/collections';
import { SPACE } from '../../../../shared/theme/metrics';
import { Button } from '../../../../shared/ui/Button';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup, SectionTitle } from '../../../../shared/ui/RowGroup';
import { Segments } from '../../../../shared/ui/Segments';
import { Sheet } from '../../../../shared/ui/Sheet';
import { useShowToast } from '../../../../shared/ui/Toast';
import { useProjectFields } from '../../../../sync/overviewHooks';
import { useBrowserState, useSheetProps } from '../../browserStore';
import { getFieldLabel } from '../../fieldText';
import type { ViewControls } from '../../hooks/useViewPrefs';
import { FieldOrderList } from './FieldOrderList';

const LAYOUT_ICONS = {
  grid: 'grid-view-outline',
  list: 'view-list-outline',
} as const;

/** Leaves the top of the folder in view, so that each change shows behind the sheet. */
const WINDOW_HEIGHT_FRACTION = 0.5;

type Props = ViewControls & { projectId: string };

function SegmentRow<Value extends string>(
  props: ComponentProps<typeof Segments<Value>>,
): ReactNode {
  return (
    <Row
      label={props.label}
      trailing={<Segments {...props} style={styles.segments} />}
    />
  );
}

function ViewOptions({ projectId, view, updateView }: Props): ReactNode {
  const { t } = useTranslation('browser');
  const fields = useProjectFields(projectId);
  const openSheet = useBrowserState(state => state.openSheet);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <Animated.ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      style={[styles.options, { height }]}
      contentContainerStyle={styles.content}
    >
      <RowGroup flat>
        <SegmentRow
          label={t('view.layout')}
          options={LAYOUTS.map(value => ({
            value,
            label: t(`view.${value}`),
            icon: LAYOUT_ICONS[value],
          }))}
          value={view.layout}
          onChange={layout => updateView({ layout })}
        />
        <SegmentRow
          label={t('view.size')}
          options={THUMB_SIZES.map(value => ({ value, label: value }))}
          value={view.thumbSize}
          onChange={thumbSize => updateView({ thumbSize })}
        />
        <SegmentRow
          label={t('view.aspect')}
          options={ASPECTS.map(value => ({ value, label: value }))}
          value={view.aspect}
          onChange={aspect => updateView({ aspect })}
        />
        <SegmentRow
          label={t('view.thumbnail')}
          options={THUMB_SCALINGS.map(value => ({
            value,
            label: t(`view.${value}`),
          }))}
          value={view.thumbScaling}
          onChange={thumbScaling => updateView({ thumbScaling })}
        />
        <Row
          chevron
          label={t('group.title')}
          value={
            view.groupBy ? getFieldLabel(view.groupBy, fields) : t('group.none')
          }
          onPress={() => openSheet('group')}
        />
      </RowGroup>
      <SectionTitle>{t('view.fields')}</SectionTitle>
      <FieldOrderList
        view={view}
        fields={fields}
        scrollRef={scrollRef}
        onChange={updateView}
      />
    </Animated.ScrollView>
  );
}

export function ViewSheet(props: Props): ReactNode {
  const { t } = useTranslation(['browser', 'common']);
  const showToast = useShowToast();
  const sheetProps = useSheetProps('view');

  const applyToAllFolders = (): void => {
    sheetProps.onClose();
    props.applyToAllFolders?.().then(
      () => showToast({ message: t('view.usedForAll') }),
      () => showToast({ message: t('common:errors.storeFailed') }),
    );
  };

  return (
    <Sheet
      isMenu
      {...sheetProps}
      title={t('view.title')}
      action={
        props.applyToAllFolders && (
          <Button
            variant="plain"
            label={t('view.useForAll')}
            onPress={applyToAllFolders}
          />
        )
      }
    >
      <ViewOptions {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Reaches over the sheet's padding, so that a dragged row is not clipped.
  options: { margin: -SPACE.md, marginTop: 0 },
  segments: { width: '62%', minWidth: 0, maxWidth: 240 },
  content: { padding: SPACE.md, paddingTop: 0 },
});
