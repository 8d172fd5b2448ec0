import { fireEvent, render, screen } from '@testing-library/react-native';
import { QrScanner } from './QrScanner.js';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

const FRAME_INTERVAL_MS = 200;
const onScan = jest.fn();
const onError = jest.fn();

function scanFrames(texts, frameCount) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    texts.forEach((data) => fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data }));
    jest.advanceTimersByTime(FRAME_INTERVAL_MS);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<QrScanner onScan={onScan} onError={onError} />);
});

afterEach(() => jest.useRealTimers());

test('reports 30 scans of a foreign code and 30 of the right one once each', () => {
  scanFrames(['https://example.com/menu'], 30);
  scanFrames(['ride:ronda:secret'], 30);

  expect(onScan.mock.calls).toEqual([['https://example.com/menu'], ['ride:ronda:secret']]);
});

test('reports two codes that share the view once each', () => {
  scanFrames(['first', 'second'], 30);

  expect(onScan).toHaveBeenCalledTimes(2);
});

test('reports a code again after it has left the view', () => {
  scanFrames(['ride:ronda:secret'], 1);
  jest.advanceTimersByTime(2000);
  scanFrames(['ride:ronda:secret'], 1);

  expect(onScan).toHaveBeenCalledTimes(2);
});

test('reports a camera that fails to start as an Error', () => {
  fireEvent(screen.root, 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});
