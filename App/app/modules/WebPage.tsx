import { type ReactElement, useMemo } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import { DeviceError } from './DeviceError';
import { isWebAddress, type WebPageProps } from './WebPage.types';

const PDF_ADDRESS = /\.pdf(?:[?#]|$)/i;

/** False in the browser, where shops refuse to be framed: call `openPage` there. */
export const CAN_EMBED_PAGES: boolean = true;

/** Opens the page outside the app, and says whether that worked. Call it straight from a press. */
export async function openPage(url: string): Promise<boolean> {
  if (!isWebAddress(url)) return false;
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export default function WebPage({
  url,
  onError,
  onPdf,
  onAddress,
  style,
}: WebPageProps): ReactElement | null {
  const source = useMemo(() => ({ uri: url }), [url]);
  const fail = (reason: string): void =>
    onError(new DeviceError('failed', `The page did not load (${reason}).`));

  function mayLoad(address: string): boolean {
    if (!isWebAddress(address)) return address.startsWith('about:');
    if (!onPdf || !PDF_ADDRESS.test(address)) return true;
    onPdf(address);
    return false;
  }

  return (
    <WebView
      source={source}
      style={style}
      startInLoadingState
      allowsBackForwardNavigationGestures
      setSupportMultipleWindows={false}
      // The library hands any address outside this list to other apps, without asking the user.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => mayLoad(request.url)}
      onNavigationStateChange={page => onAddress?.(page.url)}
      onError={({ nativeEvent }) => fail(nativeEvent.description)}
      onHttpError={({ nativeEvent }) => fail(`error ${nativeEvent.statusCode}`)}
      onRenderProcessGone={() => fail('it stopped responding')}
      onContentProcessDidTerminate={() => fail('it stopped responding')}
    />
  );
}
