import { getReviewUrl } from './reviewUrl';

it('links to the Google Play listing on Android', () => {
  expect(getReviewUrl('android')).toBe(
    'https://play.google.com/store/apps/details?id=app.linnet.player',
  );
});

it('links to the App Store review form on iOS', () => {
  expect(getReviewUrl('ios', { googlePlayId: '', appStoreId: '123' })).toBe(
    'https://apps.apple.com/app/id123?action=write-review',
  );
});
