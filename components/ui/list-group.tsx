import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Divider } from './divider';
import { SectionLabel } from './section-label';

/** A card of rows with a divider between each two. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title && <SectionLabel title={title} />}
      <Card className="py-0">
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
