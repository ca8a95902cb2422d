// react-native-sortables measures native views, which Jest lacks. This renders its rows in order;
// the Chromium journeys drag them with the real library.

import { Fragment } from 'react';
import { View } from 'react-native';

export function Grid({ data, renderItem }) {
  return data.map((item, index) => (
    <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>
  ));
}

export const Handle = View;
