import { Children, Fragment } from 'react';
import { View, type ViewProps } from 'react-native';

import { Divider } from './Divider';

/** Stacks a fixed sequence of rows with a divider between neighbors. */
export function DividedList({ children, style }: Pick<ViewProps, 'children' | 'style'>) {
  return (
    <View style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
