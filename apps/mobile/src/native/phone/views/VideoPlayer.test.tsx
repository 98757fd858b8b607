import { render } from '@testing-library/react-native';
import Video from 'react-native-video';
import { VideoPlayer } from './VideoPlayer';

jest.mock('react-native-video', () => jest.fn(() => null));

const URI = 'file:///files/original.mp4';

it('plays the file with the system controls', () => {
  render(<VideoPlayer uri={URI} onError={jest.fn()} />);

  expect(Video.mock.lastCall[0]).toMatchObject({ source: { uri: URI }, controls: true });
});

it('reports a file that cannot be played', () => {
  const onError = jest.fn();
  render(<VideoPlayer uri={URI} onError={onError} />);

  Video.mock.lastCall[0].onError({ error: { code: -11828, domain: 'AVFoundationErrorDomain' } });

  expect(onError).toHaveBeenCalledTimes(1);
});
