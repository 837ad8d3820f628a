import type { ReactNode } from 'react';
import type { SharePage } from '../../../../domain/schemas/visits';
import { ThemeScope } from '../../theme/theme';
import { StatusBarScheme } from '../statusBar';
import { deriveAccentColors } from './accentColors';

interface Props {
  page: Pick<SharePage, 'theme' | 'accent'>;
  children: ReactNode;
}

export function GalleryTheme({
  page: { theme, accent },
  children,
}: Props): ReactNode {
  return (
    <ThemeScope scheme={theme} tintColors={deriveAccentColors(accent, theme)}>
      <StatusBarScheme scheme={theme} />
      {children}
    </ThemeScope>
  );
}
