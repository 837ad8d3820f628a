import { screen } from '@testing-library/react-native';
import { colord } from 'colord';
import { StyleSheet } from 'react-native';
import { StageTheme } from '../../../src/features/playback/components/StageTheme';
import { GalleryTheme } from '../../../src/shared/ui/gallery/GalleryTheme';
import { Text } from '../../../src/shared/ui/Text';
import { renderInShell } from '../support/renderInShell';

const ACCENT = '#a8431c';

test.each(['light', 'dark'])(
  "the stage keeps a %s share's accent, readable on black",
  async theme => {
    await renderInShell(
      <GalleryTheme page={{ theme, accent: ACCENT }}>
        <StageTheme>
          <Text color="tint">Sample</Text>
        </StageTheme>
      </GalleryTheme>,
    );

    const tint = colord(
      StyleSheet.flatten(screen.getByText('Sample').props.style).color,
    );
    expect(Math.abs(tint.hue() - colord(ACCENT).hue())).toBeLessThan(3);
    expect(tint.contrast('#000000')).toBeGreaterThanOrEqual(4.5);
  },
);
