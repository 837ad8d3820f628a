import type { ReactNode } from 'react';
import { ThemeScope, useTheme } from '../../../shared/theme/theme';
import { deriveAccentColors } from '../../../shared/ui/gallery/accentColors';

/** The dark theme for whatever lies over the media. It keeps the enclosing accent, such as a share's. */
export function StageTheme({ children }: { children: ReactNode }): ReactNode {
  const { scheme, colors } = useTheme();
  const { tint, onTint, tintWash } = colors;
  const tintColors =
    scheme === 'dark'
      ? { tint, onTint, tintWash }
      : deriveAccentColors(tint, 'dark');
  return (
    <ThemeScope scheme="dark" tintColors={tintColors}>
      {children}
    </ThemeScope>
  );
}
