import { screen } from '@testing-library/react-native';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Linking, Share } from 'react-native';

import { buildMeter, buildReadings } from '../../../test/support/household-fixture';
import { fillField, pressControl, renderApp } from '../../../test/support/render-app';
import { buildStyleFile } from '../../../test/support/style-files';
import { composeMail } from '../../device/sharing/compose-mail';
import { shareText } from '../../device/sharing/share-text';
import { APP_URL, APP_VERSION, SUPPORT_EMAIL } from './app-info';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const power = buildMeter('Power');
const fixture = {
  meters: [power, buildMeter('Garage')],
  readings: buildReadings(power, { '2025-01-01': 4711 }),
};

describe('tutorial', () => {
  test('a skipped offer does not return after a restart', async () => {
    const { connection } = await renderApp();
    await pressControl('Skip the tutorial');
    screen.unmount();
    await renderApp({ connection });

    expect(await screen.findByText('Add your first meter')).toBeVisible();
    expect(screen.queryByText(/New here/)).toBeNull();
  });

  test('Settings opens it again', async () => {
    await renderApp({ url: '/settings', fixture });
    await pressControl(/^Tutorial/);

    expect(await screen.findByText('Step 1 of 5')).toBeVisible();
  });
});

describe('FAQ', () => {
  test('without a meter, an answer offers to add one', async () => {
    await renderApp({ url: '/help' });
    await pressControl(/older readings by hand/);
    await pressControl('Add a meter first');

    expect(await screen.findByText('What does it measure?')).toBeVisible();
  });
});

describe('contact', () => {
  const renderContactScreen = () =>
    renderApp({ url: '/help/contact', fixture, device: { composeMail } });

  test('the composer opens in the chosen language, with the version and no readings', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);
    await renderContactScreen();
    await pressControl('Deutsch', 'radio');
    await pressControl('Write an email');

    expect(composeAsync).toHaveBeenLastCalledWith({
      recipients: [SUPPORT_EMAIL],
      subject: `Frage zur App Zählerstände ${APP_VERSION}`,
      body: expect.stringMatching(
        `^Hallo,\\s+App-Version: ${APP_VERSION}\nSystem: (iOS|Android) .+$`,
      ),
    });
  });

  test('without the system composer, another mail app opens', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await renderContactScreen();
    await pressControl('Write an email');

    expect(openUrl).toHaveBeenLastCalledWith(
      expect.stringContaining(`mailto:${SUPPORT_EMAIL}?subject=Question%20about`),
    );
  });

  test('without any mail app, the screen says so and shows the address', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No app handles mailto'));
    await renderContactScreen();
    await pressControl('Write an email');

    expect(await screen.findByText(/No mail app is set up/)).toBeVisible();
    expect(screen.getByText(SUPPORT_EMAIL)).toBeVisible();
  });
});

test('sharing the app opens the share sheet with its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
  await renderApp({ url: '/settings', device: { shareText } });
  await pressControl(/^Share the app/);

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(APP_URL) });
});

describe('styling', () => {
  test('an invalid hex code is explained', async () => {
    await renderApp({ url: '/styles/Power', fixture });
    await pressControl(/^Your own colour/);
    await fillField('Hex code', '#12345');
    await pressControl('Use this colour');

    expect(await screen.findByText(/Enter a code of six characters/)).toBeOnTheScreen();
  });

  test('Undo restores the styles from before an import', async () => {
    const pickFile = async () => buildStyleFile('Meter,Colour,Icon\nPower,Green,Sun');
    const { readStoredHousehold } = await renderApp({
      url: '/styles',
      fixture,
      device: { pickFile },
    });
    await pressControl(/^Import styles/);
    await pressControl('Apply styles');
    await screen.findByText('Green, Sun');
    await pressControl('Undo');

    expect((await readStoredHousehold()).meters).toContainEqual(power);
  });

  test('a file without styles is refused with its cause', async () => {
    const pickFile = async () => buildStyleFile('Date,Value\n2025-01-01,1000');
    await renderApp({ url: '/styles', fixture, device: { pickFile } });
    await pressControl(/^Import styles/);

    expect(await screen.findByText(/No styles were found/)).toBeVisible();
  });
});
