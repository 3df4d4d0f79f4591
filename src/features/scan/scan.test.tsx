import TextRecognition from '@react-native-ml-kit/text-recognition';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { openNodeStore } from '../../../dev/node/node-store';
import { buildMeter, parseLocal } from '../../../test/support/household-fixture';
import { fillField, pressControl, renderApp } from '../../../test/support/render-app';
import {
  CAMERA_PHOTO,
  createTestPreview,
  createTestScanDevice,
} from '../../../test/support/test-scan-device';
import { listReadingsAt } from '../../db/reading-queries';
import type { Device } from '../../device/device';
import { platformRecognizer } from '../../device/recognition/platform-recognizer';

const NOW = '2025-07-25 12:00';
const CHIP_LABEL = /^4,235\.6/;
const power = buildMeter('Power');
const { camera, photos, recognizer } = createTestScanDevice();
const legibleSequences = [{ text: '042356', weight: 1 }];

async function renderMeter(device: Partial<Device> = {}, meter = power) {
  const { connection } = await renderApp({
    url: `/meters/${meter.id}`,
    now: NOW,
    fixture: { meters: [meter] },
    device: {
      recognizer: { ...recognizer, recognizeDigits: async () => legibleSequences },
      ...device,
    },
  });
  return {
    listSavedReadings: async () =>
      (await openNodeStore(connection)).read((database) =>
        listReadingsAt(database, meter.id, parseLocal(NOW)),
      ),
  };
}

/** Node has no layout, so the viewfinder is told its size. */
async function layOutViewfinder() {
  const hint = await screen.findByText(/the frame/);
  await act(async () =>
    fireEvent(hint, 'layout', { nativeEvent: { layout: { width: 390, height: 560 } } }),
  );
}

async function scanWithCamera() {
  await pressControl('Scan');
  await layOutViewfinder();
  await pressControl('Take photo');
}

describe('without camera permission', () => {
  const deniedCamera = { ...camera, requestPermission: async () => false };

  test('check 10: Scan shows the explanation, a Settings link and manual entry', async () => {
    const openSettings = jest.fn();
    await renderMeter({ camera: { ...deniedCamera, openSettings } });
    await pressControl('Scan');
    await pressControl('Open Settings');

    expect(screen.getByText(/Scanning needs the camera/)).toBeVisible();
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Type it in' })).toBeVisible();
  });

  test('a typed value is saved as a manual reading', async () => {
    const app = await renderMeter({ camera: deniedCamera });
    await pressControl('Scan');
    await pressControl('Type it in');
    await fillField('Meter reading', '12');
    await pressControl('Save');
    expect(await app.listSavedReadings()).toMatchObject([{ valueMicros: 12e6, source: 'manual' }]);
  });

  test('the camera starts when the user returns from Settings with the permission', async () => {
    await renderMeter({ camera: deniedCamera });
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    await pressControl('Scan');
    await act(async () =>
      addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );
    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeVisible();
  });
});

test('a chip fills the form below the picture, and saves nothing', async () => {
  const app = await renderMeter();
  await scanWithCamera();
  await pressControl(CHIP_LABEL);

  expect(screen.getByLabelText('Meter reading')).toHaveDisplayValue('4235.6');
  expect(screen.getByLabelText('Scanned part of the meter')).toBeVisible();
  expect(await app.listSavedReadings()).toEqual([]);
});

test('a scan in Add reading is saved for the active tariff', async () => {
  const app = await renderMeter({}, buildMeter('Power', { hasTariffs: true }));
  await pressControl('Add reading');
  await fillField(/^Meter reading/, '900');
  await pressControl(/^Low/, 'radio');
  await scanWithCamera();
  await pressControl(CHIP_LABEL);
  await pressControl('Save');

  expect(await app.listSavedReadings()).toMatchObject([
    { tariff: 'high', valueMicros: 900e6, source: 'manual' },
    { tariff: 'low', valueMicros: 4235.6e6, source: 'scan' },
  ]);
});

test('an illegible photo offers another try', async () => {
  await renderMeter({ recognizer });
  await scanWithCamera();
  expect(await screen.findByText('No reading recognised')).toBeVisible();
  await pressControl('Try again');
  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeVisible();
});

test('the torch switch reaches the camera', async () => {
  const Preview = jest.fn(createTestPreview());
  await renderMeter({ camera: { ...camera, Preview } });
  await pressControl('Scan');
  await pressControl('Torch', 'switch');
  expect(Preview.mock.lastCall?.[0].isTorchOn).toBe(true);
});

test('a sideways photo is shown in the direction in which it is legible', async () => {
  await renderMeter({
    camera: { ...camera, Preview: createTestPreview({ isSideways: true }) },
    recognizer: {
      ...recognizer,
      recognizeDigits: async ({ uri }) => (uri.includes('270') ? legibleSequences : []),
    },
  });
  await scanWithCamera();
  expect(await screen.findByLabelText('Scanned part of the meter')).toHaveProp('source', {
    uri: 'file:///cache/crop-270.jpg',
  });
});

test('the full photo is deleted when the scanner closes', async () => {
  const deletePhoto = jest.fn();
  await renderMeter({ photos: { ...photos, deletePhoto } });
  await scanWithCamera();
  await pressControl(CHIP_LABEL);
  expect(deletePhoto.mock.calls).toEqual([[CAMERA_PHOTO]]);
});

test('a chosen file that is no picture gets a message', async () => {
  await renderMeter({
    photos: { ...photos, pickPhoto: () => Promise.reject(new Error('Not an image')) },
  });
  await pressControl('Scan');
  await pressControl('Choose photo');
  expect(await screen.findByText(/could not be opened as a picture/)).toBeVisible();
});

test('ML Kit is given only the cropped picture', async () => {
  const recognize = jest
    .spyOn(TextRecognition, 'recognize')
    .mockResolvedValue({ text: '', blocks: [] });
  await renderMeter({ recognizer: platformRecognizer });
  await scanWithCamera();
  await screen.findByText('No reading recognised');
  expect(recognize.mock.calls).toEqual([['file:///cache/crop-0.jpg']]);
});
