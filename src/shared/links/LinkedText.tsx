import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';
import { defineStyles } from '../theme/theme';
import { splitLinks } from './splitLinks';

interface Props {
  text: string;
  onOpenLink: (url: string) => void;
  /** Decorates the text between the links. */
  renderPlainText?: (text: string) => ReactNode;
}

/** A user's text with tappable links. It goes inside a `Text`, whose style it inherits. */
export function LinkedText({
  text,
  onOpenLink,
  renderPlainText,
}: Props): ReactNode {
  const styles = useStyles();
  return splitLinks(text).map(({ text: segmentText, url }, index) =>
    url === null ? (
      <Fragment key={index}>
        {renderPlainText ? renderPlainText(segmentText) : segmentText}
      </Fragment>
    ) : (
      <Text
        key={index}
        role="link"
        onPress={() => onOpenLink(url)}
        style={styles.link}
      >
        {segmentText}
      </Text>
    ),
  );
}

const useStyles = defineStyles(colors => ({
  link: { color: colors.tint, textDecorationLine: 'underline' },
}));
