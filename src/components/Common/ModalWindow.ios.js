import { useLayoutEffect, useState } from 'react';
import { Modal } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

let openWindowCount = 0;

/**
 * A Modal is a view controller, and UIKit runs one transition at a time: when two
 * unmount together, the lower one can stay and block every touch. So a window that
 * opens over another, or replaces it, is an overlay view instead.
 */
const ModalWindow = ({ children, ...modalProps }) => {
  const [isOverlay] = useState(openWindowCount > 0);

  useLayoutEffect(() => {
    openWindowCount += 1;
    return () => {
      openWindowCount -= 1;
    };
  }, []);

  return isOverlay ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal {...modalProps}>{children}</Modal>
  );
};

export default ModalWindow;
