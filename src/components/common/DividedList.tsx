import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

/** Stacks a fixed sequence of rows with a divider between neighbors. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
