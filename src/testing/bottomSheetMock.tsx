import { Portal, PortalProvider } from '@gorhom/portal';
import { View } from 'react-native';

const shippedMock = require('@gorhom/bottom-sheet/mock');

/** The shipped mock renders in place. On a phone, a sheet is outside its screen's context. */
class BottomSheetModal extends shippedMock.BottomSheetModal {
  render() {
    return (
      <Portal>
        <View>{super.render()}</View>
      </Portal>
    );
  }
}

module.exports = {
  __esModule: true,
  ...shippedMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
