import { LinnetError } from '@linnet/core/errors';
import { renderHook } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { showBackgroundErrorToast, showErrorToast, showToast } from '../stores/toasts';
import { useInlineError } from './useInlineError';

const DATABASE_ERROR = new LinnetError('database_failed', 'the query failed');

const showSpy = jest.spyOn(Toast, 'show');
const hideSpy = jest.spyOn(Toast, 'hide');

beforeEach(() => jest.clearAllMocks());

function renderInlineError() {
  return renderHook(() => useInlineError('database_failed'));
}

it('hides the toast that reports the same error', () => {
  showErrorToast(DATABASE_ERROR);

  renderInlineError();

  expect(hideSpy).toHaveBeenCalled();
});

it('keeps a later toast', () => {
  showErrorToast(DATABASE_ERROR);
  showToast('Playlist created');

  renderInlineError();

  expect(hideSpy).not.toHaveBeenCalled();
});

it('suppresses a background toast for the same error', () => {
  renderInlineError();

  showBackgroundErrorToast(DATABASE_ERROR);

  expect(showSpy).not.toHaveBeenCalled();
});

it('allows a background toast for another error', () => {
  renderInlineError();

  showBackgroundErrorToast(new LinnetError('server_unreachable', 'the connection was refused'));

  expect(showSpy).toHaveBeenCalled();
});

it('allows a background toast after it unmounts', () => {
  renderInlineError().unmount();

  showBackgroundErrorToast(DATABASE_ERROR);

  expect(showSpy).toHaveBeenCalled();
});
