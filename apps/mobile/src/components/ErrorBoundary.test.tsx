import { render } from '@testing-library/react-native';
import { openOverlay } from '../stores/overlayStore';
import { ErrorBoundary } from './ErrorBoundary';

jest.mock('./ui/ErrorState', () => ({ ErrorState: () => null }));

function CrashingScreen(): never {
  throw new Error('simulated render crash');
}

afterEach(() => jest.restoreAllMocks());

it('calls the onClose of an overlay that was open during a render crash', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const onClose = jest.fn();
  openOverlay(null, onClose);

  render(
    <ErrorBoundary>
      <CrashingScreen />
    </ErrorBoundary>,
  );

  expect(onClose).toHaveBeenCalledTimes(1);
});
