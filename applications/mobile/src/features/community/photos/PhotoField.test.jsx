import { MAX_PHOTO_BYTES } from '@drug-directory/core/community';
import { useForm } from '@tanstack/react-form';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { PhotoField } from './PhotoField';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('./shrink', () => ({ shrink: async () => 'c21hbGw=' }));
jest.useFakeTimers();

function Form() {
  const form = useForm({ defaultValues: { photoUrls: [], pictures: {} } });
  return <PhotoField form={form} name="photoUrls" most={2} label="Photos" />;
}

const button = (name) => screen.queryByRole('button', { name });

describe.each([
  ['Camera', picker.requestCameraPermissionsAsync, picker.launchCameraAsync, /may not use the camera/],
  ['Gallery', picker.requestMediaLibraryPermissionsAsync, picker.launchImageLibraryAsync, /may not open your photos/],
])('%s', (name, ask, open, denial) => {
  async function press({ granted = true, size = 1000, canceled = false }) {
    ask.mockResolvedValue({ granted });
    open.mockResolvedValue({ canceled, assets: canceled ? null : [{ uri: 'file:///photo.jpg' }] });
    File.mockImplementation(() => ({ size }));
    fireEvent.press(button(name));
    await act(() => jest.advanceTimersByTimeAsync(100));
  }

  beforeEach(() => {
    open.mockClear();
    render(
      <QueryClientProvider client={new QueryClient()}>
        <Form />
      </QueryClientProvider>,
    );
  });

  test("denied: a message and a link to the phone's settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
    await press({ granted: false });
    expect(screen.getByText(denial)).toBeOnTheScreen();
    fireEvent.press(button('Open settings'));
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(open).not.toHaveBeenCalled();
  });

  test('allowed: photos are added up to the limit', async () => {
    await press({ size: MAX_PHOTO_BYTES });
    await press({});
    expect(button(name)).toBeNull();
    expect(screen.getAllByRole('button', { name: 'Remove the photo' })).toHaveLength(2);
  });

  test('a file over 5 MB is refused, and cancelling is no problem', async () => {
    await press({ size: MAX_PHOTO_BYTES + 1 });
    expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
    expect(button('Open settings')).toBeNull();
    await press({ canceled: true });
    expect(button(name)).toBeEnabled();
    expect(screen.queryByText(/5 MB|could not/)).toBeNull();
    expect(button('Remove the photo')).toBeNull();
  });
});
