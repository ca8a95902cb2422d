import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

export function DividedList({ children, ...props }) {
  return (
    <View {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
