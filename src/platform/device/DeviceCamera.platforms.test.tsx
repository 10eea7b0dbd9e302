import { render, screen } from '@testing-library/react-native';
import { CameraView, type CameraViewProps } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { CameraHandle } from '../Camera';
import { DeviceCamera } from './DeviceCamera';

const mockTakePicture = jest.fn();
jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  return {
    CameraView: class extends Component {
      takePictureAsync = mockTakePicture;
      override render(): null {
        return null;
      }
    },
  };
});

const PICTURE = { uri: 'file:///cache/a.jpg', width: 3024, height: 4032 };

function renderCamera(zoomFactor = 1) {
  const ref = createRef<CameraHandle>();
  render(
    <DeviceCamera ref={ref} isTorchOn zoomFactor={zoomFactor} onReady={jest.fn()} onError={jest.fn()} />,
  );
  return { ref, props: screen.UNSAFE_getByType(CameraView).props as CameraViewProps };
}

beforeEach(() => {
  mockTakePicture.mockReset().mockResolvedValue(PICTURE);
});

test('the view has a 3:4 frame, so that iOS does not crop the photo', () => {
  const { width, height } = renderCamera().props.style as { width: number; height: number };

  expect(width / height).toBeCloseTo(3 / 4);
});

test('the view follows the phone’s orientation, and only Android gets a picture size', () => {
  expect(renderCamera().props).toMatchObject({
    enableTorch: true,
    zoom: 0,
    responsiveOrientationWhenOrientationLocked: true,
    pictureSize: Platform.OS === 'android' ? '4032x3024' : undefined,
  });
});

test('a zoom factor is converted to the platform’s scale', () => {
  expect(renderCamera(2).props.zoom).toBeCloseTo(Platform.OS === 'ios' ? 1 / 7 : 1 / 4);
});

test('a picture is processed upright and without EXIF data', async () => {
  expect(await renderCamera().ref.current?.takePicture()).toEqual(PICTURE);
  expect(mockTakePicture).toHaveBeenCalledWith(
    expect.objectContaining({ exif: false, skipProcessing: false }),
  );
});

test('a second picture waits for the first', async () => {
  const events: string[] = [];
  mockTakePicture.mockImplementation(async () => {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve));
    events.push('end');
    return PICTURE;
  });
  const { ref } = renderCamera();

  await Promise.all([ref.current?.takePicture(), ref.current?.takePicture()]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('full disk: a picture without a file rejects', async () => {
  mockTakePicture.mockResolvedValue({ ...PICTURE, uri: null });

  await expect(renderCamera().ref.current?.takePicture()).rejects.toThrow('without a uri');
});
