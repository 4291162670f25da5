import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PinMap } from './PinMap';

test('iOS gets the map view, and Android without a Maps key the plain ground', () => {
  const onPick = jest.fn();
  render(
    <PinMap
      pins={[{ id: 'park', label: 'Park', lat: 52.5, lng: 13.4 }]}
      origin={{ lat: 52.6, lng: 13.4 }}
      onPick={onPick}
    />,
  );
  fireEvent.press(
    Platform.OS === 'ios'
      ? screen.getByText('Park at 52.5, 13.4')
      : screen.getByLabelText('Park, 11 km away'),
  );
  expect(onPick).toHaveBeenCalledWith('park');
});
