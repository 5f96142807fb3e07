import { useForm } from '@tanstack/react-form';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { FacilityPlace } from './FacilityPlace';
import { LocationField } from './LocationField';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.useFakeTimers();

const NOWHERE = { lat: null, lng: null };
const inAden = async () => ({ coords: { latitude: 12.78, longitude: 45.01 } });

/** Presses the button, lets a minute pass, and resolves to the form's values. */
async function locate(granted, position) {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  getCurrentPositionAsync.mockImplementation(position);
  const form = renderHook(() => useForm({ defaultValues: NOWHERE })).result.current;
  render(<LocationField form={form} />);
  fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  return form.state.values;
}

test('an allowed location fills the coordinates', async () => {
  expect(await locate(true, inAden)).toEqual({ lat: 12.78, lng: 45.01 });
  expect(screen.getByText('12.78000, 45.01000')).toBeOnTheScreen();
});

test.each([
  ['denied', false, inAden, /may not use your location/],
  ['switched-off', true, () => Promise.reject(new Error('Location services are disabled')), /switched off/],
  ['slow', true, () => new Promise(() => {}), /not found in time/],
])('a %s location leaves no coordinates, and says why', async (name, granted, position, cause) => {
  expect(await locate(granted, position)).toEqual(NOWHERE);
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Open settings' })).toHaveLength(granted ? 0 : 1);
});

test('without a Google key only iOS draws the map, and both link to the map app', () => {
  render(<FacilityPlace facility={{ lat: 12.78, lng: 45.01 }} />);
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  expect(screen.getByRole('button', { name: 'Open in the map app' })).toBeOnTheScreen();
});
