import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { IsAppLockedContext } from '../../shell/use-is-app-locked';
import { ServicesContext } from '../../services/context';
import { ViewerVideo } from './ViewerVideo';

it('renders no player while the app is locked', () => {
  const VideoPlayer = jest.fn(() => null);

  render(
    <ServicesContext value={{ capabilities: { VideoPlayer } }}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
        <IsAppLockedContext value={true}>
          <ViewerVideo uri="file:///original.mp4" />
        </IsAppLockedContext>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );

  expect(VideoPlayer).not.toHaveBeenCalled();
});
