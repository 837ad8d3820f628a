import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getChangedRegion } from '../../../../domain/notePlacement';
import { Icon } from '../../../shared/ui/Icon';
import { IconButton } from '../../../shared/ui/IconButton';
import type { ChangeItem } from '../../changes/changeItems';
import { useChanges } from '../../changes/changesContext';
import { describeExtent, summarizeChanges } from '../../changes/changeText';
import type { CompareSession } from '../compareContext';
import { useComparedChange } from '../hooks/useComparedChange';
import { BarCaption } from './BarCaption';

const PAN_DURATION_MS = 200;

/** The change on screen, between buttons for the previous and the next one. */
export function ChangeStepper({
  compare,
}: {
  compare: CompareSession;
}): ReactNode {
  const { t } = useTranslation(['compare', 'changes']);
  const { items, navigator } = useChanges();
  const { controller, version, zoom } = compare.playbacks.to;
  const current = useComparedChange(compare);
  const earlierCount = useStore(controller.store, ({ positionMs }) =>
    current
      ? items.indexOf(current)
      : items.filter(
          ({ position }) => position && position.positionMs < positionMs,
        ).length,
  );
  const previous = items[earlierCount - 1];
  const next = items[current ? earlierCount + 1 : earlierCount];
  const count = items.length;

  const showItem = (item: ChangeItem): void => {
    navigator.selectItem(item);
    const region = getChangedRegion(item.change);
    if (region) {
      const { x, y, width, height } = region;
      zoom.setCenter({ x: x + width / 2, y: y + height / 2 }, PAN_DURATION_MS);
    }
  };

  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('steps.previous')}
        disabled={!previous}
        onPress={() => previous && showItem(previous)}
      />
      {current ? (
        <BarCaption
          icon={<Icon name={current.icon} color={current.color} size={16} />}
          title={t(`changes:kinds.${current.kind}`)}
          subtitle={[
            t('changes:position', { number: earlierCount + 1, count }),
            describeExtent(current, version),
          ].join(' · ')}
        />
      ) : (
        <BarCaption
          title={summarizeChanges(items, version)}
          subtitle={
            next && t('steps.upcoming', { number: earlierCount + 1, count })
          }
        />
      )}
      <IconButton
        icon="chevron-right"
        label={t('steps.next')}
        disabled={!next}
        onPress={() => next && showItem(next)}
      />
    </>
  );
}
