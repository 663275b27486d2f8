import { renderHook } from '@testing-library/react-native';
import { sizes } from '../theme/tokens';
import {
  BottomBarsHeightContext,
  useBottomBarsInset,
  useContentBottomPadding,
} from './useContentBottomPadding';

function getToastClearance(barsHeight: number) {
  const { result } = renderHook(() => useContentBottomPadding() - useBottomBarsInset(), {
    wrapper: (props) => <BottomBarsHeightContext value={barsHeight} {...props} />,
  });
  return result.current;
}

it('leaves room for a toast above the bars', () => {
  expect(getToastClearance(sizes.tabBar)).toBe(sizes.toastClearance);
});

it('leaves no room for a toast on a screen without bars', () => {
  expect(getToastClearance(0)).toBe(0);
});
