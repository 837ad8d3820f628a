import { useState, type ReactNode } from 'react';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { Row } from '../../../shared/ui/Row';
import type { Playback } from '../hooks/usePlayback';
import { useRendition } from '../hooks/useRendition';
import { formatLevel, joinDetails } from '../soundNames';
import type { Choice } from './transport/ChoiceButtons';

interface Props {
  playback: Playback;
  choice: Choice;
}

/** Names the sound that plays, with its levels, and opens the choice. */
export function ProgrammeRow({
  playback,
  choice: { title, text, items },
}: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { programme } = useRendition(playback);
  return (
    <>
      <Row
        chevron
        icon="graphic-eq"
        label={title}
        description={joinDetails([
          programme && formatLevel(programme.loudnessLufs, 'loudness'),
          programme && formatLevel(programme.truePeakDb, 'truePeak'),
        ])}
        value={text}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        visible={isOpen}
        title={title}
        items={items}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
