import { handleUncaughtErrors } from './uncaughtErrors';

const ERROR = new TypeError('item is undefined');

function throwFatalError() {
  const defaultHandler = jest.fn();
  const onError = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  handleUncaughtErrors(onError);
  ErrorUtils.getGlobalHandler()(ERROR, true);
  return { defaultHandler, onError };
}

describe('an uncaught error', () => {
  it('reaches React Native as non-fatal', () => {
    expect(throwFatalError().defaultHandler.mock.calls).toEqual([[ERROR, false]]);
  });

  it('is reported to the app', () => {
    expect(throwFatalError().onError).toHaveBeenCalledWith(ERROR);
  });
});
