import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Alert, BackHandler } from 'react-native';
import { App } from '../../App';

const PEANUT_BAR = '9520000000066';
const SPRING_WATER = '9520000000110';

let server: ChildProcess;

beforeAll(async () => {
  server = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts'], {
    cwd: join(__dirname, '../../..'),
    env: { PATH: process.env.PATH, APP_MODE: 'demo', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [output] = await once(server.stdout!, 'data');
  process.env.EXPO_PUBLIC_API_URL = /http:\S+/.exec(String(output))![0];
  configure({ asyncUtilTimeout: 20_000 });
  // Updates come when the real server answers, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterAll(async () => {
  server.kill();
  await once(server, 'exit');
});

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);
const setCamera = (status: string) =>
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([{ status, granted: status === 'granted' }, jest.fn(), jest.fn()] as any);

/** Android's back button: the latest listener that takes the press keeps it. */
function watchSystemBack() {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener: any) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => void [...listeners].reverse().some((listener) => listener());
}

test('the phone’s own code goes from a fresh install to a verdict, a trip, an export and a deleted account', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => buttons!.at(-1)!.onPress!());
  const pressSystemBack = watchSystemBack();
  setCamera('denied');
  render(<App />);

  await press('I understand', 'checkbox');
  await press('Continue');
  await type('E-mail address', 'phone@example.com');
  await press('Send me a code');
  await type('6-digit code', '000000');
  await press('Sign in');
  await press(/Process health data/, 'switch');
  await press('Continue');

  await press('Add');
  await type('Name', 'Minh');
  await type('Birth year', '1990');
  await press('Peanut', 'checkbox');
  await press('Save');
  await screen.findByText(/1 allergy/);

  await press('Scan', 'tab');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  setCamera('granted');
  await press('History', 'tab');
  await press('Scan', 'tab');
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { type: 'ean13', data: PEANUT_BAR });
  expect(await screen.findByText('Contains peanut – Conflict for Minh')).toBeOnTheScreen();
  await press('Back');

  await press('Trip');
  await press('Subscribe');
  await screen.findByRole('button', { name: 'Done' });
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { type: 'ean13', data: SPRING_WATER });
  await screen.findByText('1 item');
  await press('Done');
  await screen.findByRole('button', { name: 'Save 1 item' });
  pressSystemBack();
  await screen.findByRole('button', { name: 'Done' });
  pressSystemBack();
  await screen.findByRole('button', { name: 'Basket (1)' });

  await press('Settings', 'tab');
  await press(/Export my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(jest.mocked(shareAsync).mock.calls[0]![0]).text()).toContain(PEANUT_BAR);

  await press('Delete account');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});
