import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACE,
} from '../../../../shared/theme/metrics';
import { defineStyles } from '../../../../shared/theme/theme';
import { Avatar } from '../../../../shared/ui/Avatar';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import type { Mentionable, MentionSuggestion } from '../../audience/mentions';
import { StripGroup } from './ComposerStrip';

interface Props {
  people: MentionSuggestion[];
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
          <View>
            <Text size={13} weight="semibold" numberOfLines={1}>
              @{person.displayName}
            </Text>
            {person.hint !== null && (
              <Text size={11} color="inkSoft" numberOfLines={1}>
                {person.hint}
              </Text>
            )}
          </View>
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
