import { useState, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import {
  isWebUrl,
  type CommentServices,
  type WebPageProps,
} from '../../shared/device/comments';

// The library hands a URL outside this list to the operating system, so filtering happens below.
const ALL_ORIGINS = ['*'];

function WebPage({ url, onNavigate, onError }: WebPageProps): ReactNode {
  const [sourceUrl, setSourceUrl] = useState(url);
  // Android does not call onShouldStartLoadWithRequest for `source`.
  if (!isWebUrl(sourceUrl)) {
    return null;
  }
  return (
    <WebView
      source={{ uri: sourceUrl }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => isWebUrl(request.url)}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (isWebUrl(targetUrl)) {
          setSourceUrl(targetUrl);
        }
      }}
      onNavigationStateChange={navigation => onNavigate(navigation.url)}
      onError={onError}
      incognito
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      startInLoadingState
    />
  );
}

export const commentServices: CommentServices = {
  linkViewer: { kind: 'embedded', WebPage },
  // Skia is linked into the app.
  loadSkia: async () => {},
};
