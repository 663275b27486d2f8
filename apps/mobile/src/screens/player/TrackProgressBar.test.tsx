import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createStore } from 'zustand';
import { CoreInstanceContext } from '../../stores/useCore';
import { TrackProgressBar } from './TrackProgressBar';

function renderBar(durationMs: number) {
  const progressStore = createStore(() => ({ positionMs: 0, durationMs }));
  const onRender = jest.fn();
  render(
    <CoreInstanceContext value={{ playback: { progressStore } }}>
      <Profiler id="bar" onRender={onRender}>
        <TrackProgressBar />
      </Profiler>
    </CoreInstanceContext>,
  );
  onRender.mockClear();
  const setPosition = (positionMs: number) => act(() => progressStore.setState({ positionMs }));
  return { onRender, setPosition };
}

it('shows the played share of the song', () => {
  const { setPosition } = renderBar(240_000);

  setPosition(60_000);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
});

it('is empty while the duration is unknown', () => {
  const { setPosition } = renderBar(0);

  setPosition(1000);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
});

it('does not render for progress that is too small to see', () => {
  const { onRender, setPosition } = renderBar(240_000);

  setPosition(250);

  expect(onRender).not.toHaveBeenCalled();
});
