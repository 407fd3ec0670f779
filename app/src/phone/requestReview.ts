import Rate from 'react-native-rate';

/** iOS decides by itself whether to show the sheet, and gives no error. */
export const requestReview = (): Promise<void> =>
  new Promise((resolve, reject) =>
    Rate.rate(
      { preferInApp: true, openAppStoreIfInAppFails: false },
      (_wasShown, error) => (error ? reject(new Error(error)) : resolve()),
    ),
  );
