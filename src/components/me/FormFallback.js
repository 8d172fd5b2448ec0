import { StyleSheet } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/layout.js';
import { QueryFallback } from '../common/QueryFallback.js';
import { ScrollScreen } from '../common/ScrollScreen.js';
import { Skeleton, SkeletonBlock } from '../common/Skeleton.js';

const FIELD_COUNT = 4;

/** Stands in for a form until `query` has its initial values. */
export function FormFallback({ header, query }) {
  const skeleton = (
    <Skeleton style={styles.fields}>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={SIZES.input} radius={RADIUS.input} />
      ))}
    </Skeleton>
  );
  return (
    <ScrollScreen header={header}>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.xl, paddingTop: SPACING.lg } });
