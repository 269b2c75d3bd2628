import mock from "@gorhom/bottom-sheet/mock";
import { Portal, PortalProvider } from "@gorhom/portal";

// The library's mock draws a sheet inside its screen. The real one draws it beside the screens, as this does.
class BottomSheetModal extends mock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}

export default { ...mock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
