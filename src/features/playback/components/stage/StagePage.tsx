import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { AudioPage } from './AudioPage';
import { ImagePage } from './ImagePage';
import { NoPreviewPage } from './NoPreviewPage';
import type { MediaPageProps } from './pageProps';
import { VideoPage } from './VideoPage';

const PAGES_BY_KIND = {
  video: VideoPage,
  image: ImagePage,
  audio: AudioPage,
  file: NoPreviewPage,
};

export function MediaPage(props: MediaPageProps & { name: string }): ReactNode {
  const { kind, renditions } = props.version;
  const Page = renditions.length > 0 ? PAGES_BY_KIND[kind] : NoPreviewPage;
  return <Page {...props} />;
}

interface Props {
  index: number;
  isCurrent: boolean;
  pagerPosition: SharedValue<number>;
  /** The distance between two pages, with their gap. */
  pageWidth: number;
  children: ReactNode;
}

/** Places one page beside the others. */
export function StagePage({
  index,
  isCurrent,
  pagerPosition,
  pageWidth,
  children,
}: Props): ReactNode {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - pagerPosition.get()) * pageWidth }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      // As a style, Reanimated would hand this to a browser as CSS, which has no such value.
      pointerEvents="box-none"
      style={[styles.page, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
