/* eslint-env jest */
/** Stand-ins for the native modules of the 3D viewer. */
import { Platform } from 'react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { callCounts } from 'expo-gl';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { encodeJpeg } from '../planImage.js';
import { addCachedFile, files } from './phoneImageModules.js';
import { finishFrame } from './renderApp.js';

export { callCounts as glCallCounts, captureRef };

jest.mock('expo-gl', () => require('./fakeGlView.js').createFakeGl());
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

const LAYOUT = { x: 0, y: 0, width: 150, height: 300 };

// fiber uses three's deprecated Clock, and expo-gl has no WEBGL_lose_context.
const EXPECTED_WARNING = /THREE\.Clock|WEBGL_lose_context/;
const { warn } = console;
jest
  .spyOn(console, 'warn')
  .mockImplementation(
    (...messages) => EXPECTED_WARNING.test(messages[0]) || warn(...messages),
  );

beforeEach(() => {
  callCounts.clear();
  captureRef.mockImplementation(async () => {
    const data = new Uint8Array(4 * LAYOUT.width * LAYOUT.height).fill(128);
    const { uri } = addCachedFile(
      'capture.jpg',
      encodeJpeg({ ...LAYOUT, data }),
    );
    return Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
  });
  releaseCapture.mockImplementation(uri =>
    files.delete(uri.replace('file://', '')),
  );
});

const layOutViews = () => {
  const views = screen.root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  );
  return act(async () =>
    views.forEach(view =>
      view.props.onLayout({
        persist: () => {},
        nativeEvent: { layout: LAYOUT },
      }),
    ),
  );
};

/** Lays out the viewer, and then the canvas that its scene mounts, and waits for the first frame. */
export const waitForFirstFrame = async () => {
  await screen.findByRole('tab', { name: 'Overview' });
  await layOutViews();
  await finishFrame();
  await layOutViews();
  await waitFor(() => expect(callCounts.get('endFrameEXP')).toBeGreaterThan(0));
  await finishFrame();
};
