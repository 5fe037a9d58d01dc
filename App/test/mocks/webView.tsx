// Fail it with fireEvent(getByTestId('web-page'), 'error', { nativeEvent: { description } }).
import { View } from 'react-native';

export const WebView = props => <View testID="web-page" {...props} />;
