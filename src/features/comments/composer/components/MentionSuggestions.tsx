import type { ReactNode } from 'react';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACE,
} from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Avatar } from '../../../../shared/ui/Avatar';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import type { Mentionable } from '../../audience/mentions';
import { StripGroup } from './ComposerStrip';

interface Props {
  people: Mentionable[];
  onSelect: (person: Mentionable) => void;
}

export function MentionSuggestions({ people, onSelect }: Props): ReactNode {
  const styles = useStyles();
  return (
    <StripGroup>
      {people.map(person => (
        <Touchable
          key={person.id}
          onPress={() => onSelect(person)}
          style={styles.suggestion}
        >
          <Avatar name={person.displayName} size={24} />
          <Text size={13} weight="semibold" numberOfLines={1}>
            @{person.displayName}
          </Text>
        </Touchable>
      ))}
    </StripGroup>
  );
}

const useStyles = defineStyles(colors => ({
  suggestion: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.well,
  },
}));
