import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { Card } from './Card.js';
import { Divider } from './Divider.js';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children, style }) {
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: SPACING.xs } });
